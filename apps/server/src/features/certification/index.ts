import { getCertification, markCertificationStep } from './checklist';
import { getTestArchive, getTestPdf, getTestXml } from './files';
import { signPortalXml } from './portal-xml';
import { loadTestSet, pauseTestSet, prepareSimulation, resumeTestSet, sendTestSet } from './test-sets';

export { startTestRunner } from './runner';

export const certificationHandlers = {
  commands: { markCertificationStep, prepareSimulation, sendTestSet, pauseTestSet, resumeTestSet },
  queries: { getCertification, loadTestSet, signPortalXml, getTestXml, getTestPdf, getTestArchive },
};
