import { ECF_TYPES, formatEncf, formatFiscalTime, type NumberSpan, spanSize, sumOf } from '@pos/core';
import { type Signer, signCanonicalXml } from './signature';
import { element, writeCanonicalXml } from './xml';

const ANECF_LAYOUT = element(
  'ANECF',
  element('Encabezado', 'Version', 'RncEmisor', 'CantidadeNCFAnulados', 'FechaHoraAnulacioneNCF'),
  element(
    'DetalleAnulacion',
    element(
      'Anulacion',
      'NoLinea',
      'TipoeCF',
      element('TablaRangoSecuenciasAnuladaseNCF', element('Secuencias', 'SecuenciaeNCFDesde', 'SecuenciaeNCFHasta')),
      'CantidadeNCFAnulados',
    ),
  ),
);

/** The ANECF, which tells DGII that these numbers will never be used. It has one line for each type. */
export function signVoiding(rnc: string, spans: NumberSpan[], signedAt: Date, signer: Signer): Promise<string> {
  const types = ECF_TYPES.filter((type) => spans.some(({ ecfType }) => ecfType === type));
  const lines = types.map((type, index) => {
    const own = spans.filter(({ ecfType }) => ecfType === type).sort((a, b) => a.from - b.from);
    return {
      NoLinea: String(index + 1),
      TipoeCF: type.slice(1),
      Secuencias: own.map(({ from, to }) => ({
        SecuenciaeNCFDesde: formatEncf(type, from),
        SecuenciaeNCFHasta: formatEncf(type, to),
      })),
      CantidadeNCFAnulados: String(sumOf(own, spanSize)),
    };
  });
  const fields = {
    Version: '1.0',
    RncEmisor: rnc,
    CantidadeNCFAnulados: String(sumOf(spans, spanSize)),
    FechaHoraAnulacioneNCF: formatFiscalTime(signedAt),
    Anulacion: lines,
  };
  return signCanonicalXml(writeCanonicalXml(ANECF_LAYOUT, fields), signer);
}
