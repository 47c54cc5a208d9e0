import type { SheetProblemCode } from '@pos/core';
import { defineText } from './text';

/** With the form's own errors that need other words in a sheet. */
export const sheetProblemText = defineText<
  Record<SheetProblemCode | 'required' | 'too_small' | 'tax_id_check_digit', string>
>({
  es: {
    sheet_ambiguous: 'Varias hojas parecen ser esta lista. Elija una.',
    column_ambiguous: 'Otra columna parece traer lo mismo. Elija cuál en «Columnas».',
    column_missing: 'Ninguna columna trae este dato. Elíjala en «Columnas», o agréguela al archivo.',
    extra_cells: 'La fila tiene más celdas que encabezados. Suele ser una coma dentro de un dato.',
    totals_row: 'Parece una fila de totales. Omítala o bórrela.',
    formula_error: 'La fórmula dio error o no se calculó. Escriba el valor.',
    became_date: 'Excel lo convirtió en fecha. Ponga la columna como texto y escríbalo de nuevo.',
    digits_lost: 'Excel le recortó dígitos. Ponga la columna como texto y escríbalo de nuevo.',
    not_a_number: 'Escriba un número, en pesos si es un monto.',
    number_ambiguous: 'Puede llevar miles o decimales. Indique arriba cómo se escriben los números.',
    too_many_decimals: 'Tiene demasiados decimales. Corríjalo, o active el redondeo.',
    tax_unknown: 'Escriba 18%, 16% o Exento.',
    unit_unknown: 'No se conoce esa unidad. Use una como Unidad, Caja, Libra o Galón.',
    kind_unknown: 'Escriba Producto o Servicio.',
    not_yes_or_no: 'Escriba Sí o No.',
    warehouse_unknown: 'No hay un almacén con ese nombre. Créelo primero, o corrija el nombre.',
    stock_not_tracked: 'Es un servicio o no lleva inventario. Deje la existencia vacía.',
    tax_id_ambiguous: 'Puede ser un RNC, o una cédula que perdió sus ceros. Escríbalo con guiones.',
    balance_ambiguous:
      'Ya tiene facturas o pagos aquí, y se contarían dos veces. No importe esta columna, o titúlela «Saldo inicial» si lo es.',
    repeated: 'Está repetido en el archivo. Deje una sola fila.',
    code_taken: 'Ese código ya es de otro registro. Corríjalo.',
    name_ambiguous: 'Hay varios con ese nombre. Agregue su código, RNC o cédula.',
    required: 'Falta este dato.',
    too_small: 'No puede ser negativo.',
    tax_id_check_digit: 'El dígito verificador no coincide. Si el número es real, confírmelo primero en su ficha.',
  },
  en: {
    sheet_ambiguous: 'Several sheets look like this list. Choose one.',
    column_ambiguous: 'Another column seems to hold the same. Choose which under "Columns".',
    column_missing: 'No column holds this. Choose it under "Columns", or add it to the file.',
    extra_cells: 'The row has more cells than headings. That is usually a comma inside a value.',
    totals_row: 'This looks like a row of totals. Skip it or delete it.',
    formula_error: 'The formula failed or was not calculated. Type the value.',
    became_date: 'Excel turned it into a date. Format the column as text and type it again.',
    digits_lost: 'Excel dropped some of its digits. Format the column as text and type it again.',
    not_a_number: 'Type a number, in pesos if it is an amount.',
    number_ambiguous: 'It could have thousands or decimals. Say above how numbers are written.',
    too_many_decimals: 'It has too many decimals. Correct it, or turn on rounding.',
    tax_unknown: 'Type 18%, 16% or Exempt.',
    unit_unknown: 'That unit is not known. Use one such as Unit, Box, Pound or Gallon.',
    kind_unknown: 'Type Goods or Service.',
    not_yes_or_no: 'Type Yes or No.',
    warehouse_unknown: 'No warehouse has that name. Create it first, or correct the name.',
    stock_not_tracked: 'It is a service, or its stock is not kept. Leave the stock empty.',
    tax_id_ambiguous: 'It could be an RNC, or a cédula that lost its zeros. Type it with its dashes.',
    balance_ambiguous:
      'It already has invoices or payments here, which would count twice. Leave this column out, or head it "Opening balance" if that is what it is.',
    repeated: 'It is in the file twice. Keep one row.',
    code_taken: 'That code belongs to another record. Correct it.',
    name_ambiguous: 'Several have that name. Add the code, RNC or cédula.',
    required: 'This is missing.',
    too_small: 'It cannot be negative.',
    tax_id_check_digit: 'The check digit does not match. If the number is real, first confirm it on its record.',
  },
});
