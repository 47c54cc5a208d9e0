import { AMOUNT, CURRENCY, codes, decimal, oneOf, PERCENT, POSITIVE, SIGNED, text, whole } from './forms';
import { group, REQUIRED, value } from './rule';

export const TOTALS = group('Totales', REQUIRED, [
  value('MontoGravadoTotal', AMOUNT, { not: [43, 44, 47] }),
  value('MontoGravadoI1', AMOUNT, { not: [43, 44, 46, 47] }),
  value('MontoGravadoI2', AMOUNT, { not: [43, 44, 46, 47] }),
  value('MontoGravadoI3', AMOUNT, { not: [43, 44, 47] }),
  value('MontoExento', AMOUNT, { not: [46] }),
  value('ITBIS1', whole(0, 99, 2), { not: [43, 44, 46, 47] }),
  value('ITBIS2', whole(0, 99, 2), { not: [43, 44, 46, 47] }),
  value('ITBIS3', whole(0, 99, 2), { not: [43, 44, 47] }),
  value('TotalITBIS', AMOUNT, { not: [43, 44, 47] }),
  value('TotalITBIS1', AMOUNT, { not: [43, 44, 46, 47] }),
  value('TotalITBIS2', AMOUNT, { not: [43, 44, 46, 47] }),
  value('TotalITBIS3', AMOUNT, { not: [43, 44, 47] }),
  value('MontoImpuestoAdicional', POSITIVE, { not: [41, 43, 46, 47] }),
  group('ImpuestosAdicionales', { not: [41, 43, 46, 47] }, [
    group('ImpuestoAdicional', { required: true, repeats: 20 }, [
      value('TipoImpuesto', codes(1, 39, 3), { required: [31, 32, 33, 44, 45] }),
      value('TasaImpuestoAdicional', PERCENT, { required: [31, 32, 33, 44, 45] }),
      value('MontoImpuestoSelectivoConsumoEspecifico', POSITIVE, { not: [44] }),
      value('MontoImpuestoSelectivoConsumoAdvalorem', POSITIVE, { not: [44] }),
      value('OtrosImpuestosAdicionales', POSITIVE, { required: [44] }),
    ]),
  ]),
  value('MontoTotal', AMOUNT, REQUIRED),
  value('MontoNoFacturable', SIGNED, { not: [41, 43, 47] }),
  value('MontoPeriodo', SIGNED),
  value('SaldoAnterior', SIGNED),
  value('MontoAvancePago', AMOUNT),
  value('ValorPagar', SIGNED),
  value('TotalITBISRetenido', AMOUNT, { only: [31, 33, 34, 41] }),
  value('TotalISRRetencion', AMOUNT, { not: [32, 43, 44, 45, 46] }),
  value('TotalITBISPercepcion', AMOUNT, { only: [31, 33, 34, 41] }),
  value('TotalISRPercepcion', AMOUNT, { only: [31, 33, 34, 41] }),
]);

export const OTHER_CURRENCY = group('OtraMoneda', {}, [
  value('TipoMoneda', CURRENCY),
  value('TipoCambio', decimal(4, { digits: 3, positive: true }), {
    except: { types: [41], form: decimal(4, { digits: 3 }) },
  }),
  value('MontoGravadoTotalOtraMoneda', AMOUNT, { not: [43, 44, 47] }),
  value('MontoGravado1OtraMoneda', AMOUNT, { not: [43, 44, 46, 47] }),
  value('MontoGravado2OtraMoneda', AMOUNT, { not: [43, 44, 46, 47] }),
  value('MontoGravado3OtraMoneda', AMOUNT, { not: [43, 44, 47] }),
  value('MontoExentoOtraMoneda', AMOUNT, { not: [46] }),
  value('TotalITBISOtraMoneda', AMOUNT, { not: [43, 44, 47] }),
  value('TotalITBIS1OtraMoneda', AMOUNT, { not: [43, 44, 46, 47] }),
  value('TotalITBIS2OtraMoneda', AMOUNT, { not: [43, 44, 46, 47] }),
  value('TotalITBIS3OtraMoneda', AMOUNT, { not: [43, 44, 47] }),
  value('MontoImpuestoAdicionalOtraMoneda', POSITIVE, { not: [41, 43, 46, 47] }),
  group('ImpuestosAdicionalesOtraMoneda', { not: [41, 43, 46, 47] }, [
    group('ImpuestoAdicionalOtraMoneda', { required: true, repeats: 20 }, [
      value('TipoImpuestoOtraMoneda', codes(1, 39, 3), { required: [31, 32, 33, 34] }),
      value('TasaImpuestoAdicionalOtraMoneda', PERCENT, { required: [31, 32, 33, 34] }),
      value('MontoImpuestoSelectivoConsumoEspecificoOtraMoneda', POSITIVE, { not: [44] }),
      value('MontoImpuestoSelectivoConsumoAdvaloremOtraMoneda', POSITIVE, { not: [44] }),
      value('OtrosImpuestosAdicionalesOtraMoneda', POSITIVE),
    ]),
  ]),
  value('MontoTotalOtraMoneda', AMOUNT),
]);

export const SUBTOTALS = group('Subtotales', {}, [
  group('Subtotal', { required: true, repeats: 20 }, [
    value('NumeroSubTotal', whole(0, 99, 2)),
    value('DescripcionSubtotal', text(40)),
    value('Orden', whole(0, 99, 2)),
    value('SubTotalMontoGravadoTotal', AMOUNT, { not: [43, 44, 47] }),
    value('SubTotalMontoGravadoI1', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubTotalMontoGravadoI2', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubTotalMontoGravadoI3', AMOUNT, { not: [43, 44, 47] }),
    value('SubTotaITBIS', AMOUNT, { not: [43, 44, 47] }),
    value('SubTotaITBIS1', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubTotaITBIS2', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubTotaITBIS3', AMOUNT, { not: [43, 44, 47] }),
    value('SubTotalImpuestoAdicional', AMOUNT, { not: [43, 46, 47] }),
    value('SubTotalExento', AMOUNT, { not: [46] }),
    value('MontoSubTotal', AMOUNT),
    value('Lineas', whole(0, 99, 2)),
  ]),
]);

export const ADJUSTMENTS = group('DescuentosORecargos', { not: [43, 47] }, [
  group('DescuentoORecargo', { required: true, repeats: 20 }, [
    value('NumeroLinea', whole(0, 99, 2), REQUIRED),
    value('TipoAjuste', oneOf('D', 'R'), REQUIRED),
    value('IndicadorNorma1007', whole(0, 1), { not: [41, 44, 46] }),
    value('DescripcionDescuentooRecargo', text(45)),
    value('TipoValor', oneOf('$', '%')),
    value('ValorDescuentooRecargo', PERCENT),
    value('MontoDescuentooRecargo', AMOUNT),
    value('MontoDescuentooRecargoOtraMoneda', AMOUNT),
    value('IndicadorFacturacionDescuentooRecargo', whole(1, 4)),
  ]),
]);

export const PAGES = group('Paginacion', {}, [
  group('Pagina', { required: true, repeats: 1000, except: { types: [33, 34], repeats: 10_000 } }, [
    value('PaginaNo', whole(1, 1000, 4), { except: { types: [33, 34], form: whole(1, 10_000, 5) } }),
    value('NoLineaDesde', whole(1, 1000, 4), { except: { types: [33, 34], form: whole(1, 10_000, 5) } }),
    value('NoLineaHasta', whole(1, 1000, 4), { except: { types: [33, 34], form: whole(1, 10_000, 5) } }),
    value('SubtotalMontoGravadoPagina', AMOUNT, { not: [43, 44, 47] }),
    value('SubtotalMontoGravado1Pagina', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubtotalMontoGravado2Pagina', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubtotalMontoGravado3Pagina', AMOUNT, { not: [43, 44, 47] }),
    value('SubtotalExentoPagina', AMOUNT, { not: [46] }),
    value('SubtotalItbisPagina', AMOUNT, { not: [43, 44, 47] }),
    value('SubtotalItbis1Pagina', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubtotalItbis2Pagina', AMOUNT, { not: [43, 44, 46, 47] }),
    value('SubtotalItbis3Pagina', AMOUNT, { not: [43, 44, 47] }),
    value('SubtotalImpuestoAdicionalPagina', POSITIVE, { not: [41, 43, 46, 47] }),
    group('SubtotalImpuestoAdicional', { not: [41, 43, 46, 47] }, [
      value('SubtotalImpuestoSelectivoConsumoEspecificoPagina', POSITIVE, { not: [44] }),
      value('SubtotalOtrosImpuesto', POSITIVE),
    ]),
    value('MontoSubtotalPagina', AMOUNT),
    value('SubtotalMontoNoFacturablePagina', AMOUNT, { not: [41, 43, 47] }),
  ]),
]);
