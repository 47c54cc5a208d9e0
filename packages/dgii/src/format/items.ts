import { AMOUNT, codes, DATE, decimal, oneOf, PERCENT, POSITIVE, text, whole } from './forms';
import { group, REQUIRED, value } from './rule';

export const ITEMS = group('DetallesItems', REQUIRED, [
  group('Item', { required: true, repeats: 1000, except: { types: [33, 34], repeats: 10_000 } }, [
    value('NumeroLinea', whole(1, 1000, 4), { required: true, except: { types: [33, 34], form: whole(1, 10_000, 5) } }),
    group('TablaCodigosItem', {}, [
      group('CodigosItem', { required: true, repeats: 5 }, [
        value('TipoCodigo', text(14), REQUIRED),
        value('CodigoItem', text(35), REQUIRED),
      ]),
    ]),
    value('IndicadorFacturacion', whole(0, 4), REQUIRED),
    group('Retencion', { required: [41, 47], not: [32, 43, 44, 45, 46] }, [
      value('IndicadorAgenteRetencionoPercepcion', whole(1, 2), { required: [41, 47] }),
      value('MontoITBISRetenido', AMOUNT, { not: [47] }),
      value('MontoISRRetenido', AMOUNT, { required: [47] }),
    ]),
    value('NombreItem', text(80), REQUIRED),
    value('IndicadorBienoServicio', whole(1, 2), REQUIRED),
    value('DescripcionItem', text(1000)),
    value('CantidadItem', POSITIVE, REQUIRED),
    value('UnidadMedida', whole(1, 62), { except: { types: [33, 44], form: codes(1, 62) } }),
    value('CantidadReferencia', AMOUNT, { not: [41, 43, 44, 46, 47] }),
    value('UnidadReferencia', whole(1, 62), { not: [41, 43, 44, 46, 47], except: { types: [33], form: codes(1, 62) } }),
    group('TablaSubcantidad', { not: [41, 43, 44, 46, 47] }, [
      group('SubcantidadItem', { required: true, repeats: 5 }, [
        value('Subcantidad', decimal(3)),
        value('CodigoSubcantidad', whole(1, 62), { except: { types: [33], form: codes(1, 62) } }),
      ]),
    ]),
    value('GradosAlcohol', PERCENT, { not: [41, 43, 44, 46, 47] }),
    value('PrecioUnitarioReferencia', POSITIVE, { not: [41, 43, 44, 46, 47] }),
    value('FechaElaboracion', DATE, { not: [43, 47] }),
    value('FechaVencimientoItem', DATE, { not: [43, 47] }),
    group('Mineria', { only: [32, 33, 34, 46] }, [
      value('PesoNetoKilogramo', decimal(3)),
      value('PesoNetoMineria', decimal(3)),
      value('TipoAfiliacion', whole(1, 2)),
      value('Liquidacion', whole(1, 2)),
    ]),
    value('PrecioUnitarioItem', decimal(4), REQUIRED),
    value('DescuentoMonto', AMOUNT, { not: [43, 47] }),
    group('TablaSubDescuento', { not: [43, 47] }, [
      group('SubDescuento', { required: true, repeats: 12 }, [
        value('TipoSubDescuento', oneOf('$', '%'), REQUIRED),
        value('SubDescuentoPorcentaje', PERCENT),
        value('MontoSubDescuento', AMOUNT),
      ]),
    ]),
    value('RecargoMonto', AMOUNT, { not: [43, 47] }),
    group('TablaSubRecargo', { not: [43, 47] }, [
      group('SubRecargo', { required: true, repeats: 12 }, [
        value('TipoSubRecargo', oneOf('$', '%'), REQUIRED),
        value('SubRecargoPorcentaje', PERCENT),
        value('MontoSubRecargo', AMOUNT),
      ]),
    ]),
    group('TablaImpuestoAdicional', { not: [41, 43, 46, 47] }, [
      group('ImpuestoAdicional', { required: true, repeats: 2 }, [value('TipoImpuesto', codes(1, 39, 3), REQUIRED)]),
    ]),
    group('OtraMonedaDetalle', {}, [
      value('PrecioOtraMoneda', decimal(4)),
      value('DescuentoOtraMoneda', AMOUNT),
      value('RecargoOtraMoneda', AMOUNT),
      value('MontoItemOtraMoneda', AMOUNT),
    ]),
    value('MontoItem', AMOUNT, REQUIRED),
  ]),
]);
