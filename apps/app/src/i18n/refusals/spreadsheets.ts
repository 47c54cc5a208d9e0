import type { FileFault, SpreadsheetsRefusals, spreadsheetsFieldErrors } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

const faults: Catalogue<Record<FileFault, string>> = {
  es: {
    empty: 'El archivo no tiene filas con datos.',
    old_excel: 'El archivo es un .xls antiguo o tiene contraseña. Guárdelo como .xlsx, sin contraseña.',
    unreadable: 'El archivo está dañado, o no es .xlsx ni .csv. Ábralo y guárdelo de nuevo como .xlsx.',
    too_many_rows: 'El archivo pasa de 200,000 filas. Divídalo en varios.',
    too_big: 'El archivo es demasiado grande. Quite las hojas y columnas que sobren, o divídalo.',
    no_header: 'No se encontró la fila de encabezados. Escriba sobre cada columna qué contiene.',
    bad_quotes: 'Hay unas comillas sin cerrar, o con texto después. Corríjalas o guarde el archivo como .xlsx.',
  },
  en: {
    empty: 'The file has no rows of data.',
    old_excel: 'The file is an old .xls or has a password. Save it as .xlsx, without one.',
    unreadable: 'The file is damaged, or is neither .xlsx nor .csv. Open it and save it again as .xlsx.',
    too_many_rows: 'The file has more than 200,000 rows. Split it.',
    too_big: 'The file is too large. Remove the sheets and columns that are not needed, or split it.',
    no_header: 'No row of headings was found. Write above each column what it holds.',
    bad_quotes: 'A quotation mark is not closed, or has text after it. Correct it, or save the file as .xlsx.',
  },
};

export const spreadsheetsRefusalText: Catalogue<RefusalWording<SpreadsheetsRefusals>> = {
  es: {
    file_unreadable: ({ fault, row }) => `${row ? `Fila ${row}: ` : ''}${faults.es[fault]}`,
    import_problems: 'No se guardó nada, porque hay filas con problemas. Revíselas.',
    import_interrupted: ({ done, total }) =>
      `Se guardaron ${done} de ${total} filas, y alguien cambió la lista. Importe de nuevo: nada se duplica.`,
    export_too_large: 'La lista pasa de 200,000 filas. Acótela con un filtro o una búsqueda.',
  },
  en: {
    file_unreadable: ({ fault, row }) => `${row ? `Row ${row}: ` : ''}${faults.en[fault]}`,
    import_problems: 'Nothing was saved, because some rows have problems. Review them.',
    import_interrupted: ({ done, total }) =>
      `${done} of ${total} rows were saved, and then someone changed the list. Import again: nothing is duplicated.`,
    export_too_large: 'The list has more than 200,000 rows. Narrow it with a filter or a search.',
  },
};

export const spreadsheetsFieldText: Catalogue<Record<keyof typeof spreadsheetsFieldErrors, string>> = {
  es: {},
  en: {},
};
