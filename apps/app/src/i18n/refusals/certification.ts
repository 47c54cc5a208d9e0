import type { CertificationRefusals, certificationFieldErrors, WorkbookFault, XmlFault } from '@pos/core';
import type { Catalogue } from '../text';
import type { RefusalWording } from './wording';

const faults: Catalogue<Record<WorkbookFault | XmlFault, string>> = {
  es: {
    not_a_workbook: 'El archivo no es un libro de Excel (.xlsx). Elíjalo tal como lo descargó del portal.',
    no_rows: 'El libro no tiene filas bajo una columna eNCF. Elija el set de pruebas que descargó del portal.',
    other_set: 'Este es el otro set de pruebas de la DGII. Cárguelo en su propio paso.',
    too_many_rows: 'El libro pasa de 200 filas, así que no es un set de pruebas. Elija el que descargó del portal.',
    malformed: 'El archivo no es un XML válido. Descárguelo de nuevo del portal, sin abrirlo.',
    fiscal: 'Aquí no se firman comprobantes ni semillas de acceso. Elija el XML que descargó del portal.',
    signed: 'Este archivo ya está firmado. Súbalo al portal, o elija el original.',
  },
  en: {
    not_a_workbook: 'The file is not an Excel workbook (.xlsx). Choose it as you downloaded it from the portal.',
    no_rows: 'The workbook has no rows under an eNCF column. Choose the test set from the portal.',
    other_set: "This is DGII's other test set. Load it in its own step.",
    too_many_rows: 'The workbook has more than 200 rows, so it is no test set. Choose the one from the portal.',
    malformed: 'The file is not valid XML. Download it from the portal again, without opening it.',
    fiscal: 'Tax documents and sign-in seeds are not signed here. Choose the XML from the portal.',
    signed: 'This file is already signed. Upload it to the portal, or choose the original.',
  },
};

export const certificationRefusalText: Catalogue<RefusalWording<CertificationRefusals>> = {
  es: {
    not_a_test_set: ({ fault }) => faults.es[fault],
    xml_not_signable: ({ fault }) => faults.es[fault],
    test_set_changed: 'El set cambió mientras tanto. Mire cómo va e intente de nuevo.',
    test_set_of_other_rnc: 'El RNC del negocio cambió después de preparar este set. Reemplácelo.',
    test_set_sending: 'El set se está enviando. Páuselo primero.',
    simulation_needs: ({ lack }) =>
      `La simulación usa los datos de su negocio. Agregue primero ${lack === 'products' ? 'un producto con precio' : 'un cliente con RNC o cédula'}.`,
  },
  en: {
    not_a_test_set: ({ fault }) => faults.en[fault],
    xml_not_signable: ({ fault }) => faults.en[fault],
    test_set_changed: 'The set changed meanwhile. See where it stands and try again.',
    test_set_of_other_rnc: "The business's RNC has changed since this set was made. Replace it.",
    test_set_sending: 'The set is being sent. Pause it first.',
    simulation_needs: ({ lack }) =>
      `The simulation uses your business's data. First add ${lack === 'products' ? 'a product with a price' : 'a customer with an RNC or cédula'}.`,
  },
};

export const certificationFieldText: Catalogue<Record<keyof typeof certificationFieldErrors, string>> = {
  es: {},
  en: {},
};
