import type { Descriptions, NoFacts } from '../refusal-types';

export const MAX_TEST_ROWS = 200;

const workbookFaults = {
  not_a_workbook: "The file is not an .xlsx workbook. Send it as DGII's portal gave it",
  no_rows: 'The workbook has no rows under an eNCF column',
  other_set: "This is DGII's other test set",
  too_many_rows: `The workbook has more than ${MAX_TEST_ROWS} rows`,
} as const;
export type WorkbookFault = keyof typeof workbookFaults;

const xmlFaults = {
  malformed: 'The file is not well-formed XML in UTF-8, or has a DTD',
  fiscal: 'Tax documents and sign-in seeds are not signed this way',
  signed: 'The file is already signed',
} as const;
export type XmlFault = keyof typeof xmlFaults;

export interface CertificationRefusals {
  not_a_test_set: { fault: WorkbookFault };
  xml_not_signable: { fault: XmlFault };
  test_set_changed: NoFacts;
  test_set_sending: NoFacts;
  test_set_of_other_rnc: NoFacts;
  simulation_needs: { lack: 'products' | 'customers' };
}

export const certificationRefusals: Descriptions<CertificationRefusals> = {
  not_a_test_set: [422, ({ fault }) => workbookFaults[fault]],
  xml_not_signable: [422, ({ fault }) => xmlFaults[fault]],
  test_set_changed: [409, 'The test set was replaced, or is not in a state that allows this. Read it again'],
  test_set_sending: [409, 'The test set is being sent. Pause it first'],
  test_set_of_other_rnc: [409, "The business's RNC has changed since this set was made. Replace the set"],
  simulation_needs: [
    422,
    ({ lack }) => `First add ${lack === 'products' ? 'a product with a price' : 'a customer with an RNC or cédula'}`,
  ],
};

export const certificationFieldErrors = {} as const;
