export const TEST_RNC = '131880738';

/** A row in the layout of DGII's data set: one line of 100.00 at 18 %. */
export const invoiceRow = (encf, changes = {}) => ({
  Version: '1.0',
  TipoeCF: encf.slice(1, 3),
  ENCF: encf,
  FechaVencimientoSecuencia: '31-12-2048',
  IndicadorMontoGravado: '0',
  TipoIngresos: '01',
  TipoPago: '1',
  RNCEmisor: TEST_RNC,
  RazonSocialEmisor: 'Ferretería Prueba SRL',
  DireccionEmisor: 'Calle El Conde 1',
  FechaEmision: '06-01-2027',
  RNCComprador: '101000007',
  RazonSocialComprador: 'Constructora del Este SRL',
  MontoGravadoTotal: '100.00',
  MontoGravadoI1: '100.00',
  ITBIS1: '18',
  TotalITBIS: '18.00',
  TotalITBIS1: '18.00',
  MontoTotal: '118.00',
  'NumeroLinea[1]': '1',
  'IndicadorFacturacion[1]': '1',
  'NombreItem[1]': 'Martillo',
  'IndicadorBienoServicio[1]': '1',
  'CantidadItem[1]': '1.00',
  'PrecioUnitarioItem[1]': '100.00',
  'MontoItem[1]': '100.00',
  ...changes,
});

/** The headings of all the rows, and each row under them. */
export function gridOf(rows) {
  const headings = [...new Set(rows.flatMap(Object.keys))];
  return [headings, ...rows.map((row) => headings.map((heading) => row[heading] ?? '#e'))];
}

export const sheetOf = (name, rows) => ({
  name,
  rows: gridOf(rows).map((cells, index) => ({
    number: index + 1,
    cells: cells.map((cell, at) => ({ letter: `C${at}`, ...(cell.text ? cell : { text: cell, stored: 'text' }) })),
  })),
});
