export { simulationCases } from './simulation';
export { encfOf, type SignedCase, signerRncOf, signTestCase, type TestCase } from './test-case';
export { readTestWorkbook, type WorkbookRequest } from './workbook';
