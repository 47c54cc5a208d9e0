import { getArchive, listArchiveMonths } from './archive';
import { getEarlierXml, getFiscalRecord, listFiscalEntries, resendDocument } from './entries';
import { getFiscalOverview } from './overview';
import { getVoidingXml, listFreedNumbers, listVoidings, repeatVoiding, voidNumbers } from './voidings';

export { fileVoiding } from './voidings';

export const issuingHandlers = {
  commands: { resendDocument, voidNumbers, repeatVoiding },
  queries: {
    getFiscalOverview,
    listFiscalEntries,
    getFiscalRecord,
    getEarlierXml,
    listArchiveMonths,
    getArchive,
    listVoidings,
    listFreedNumbers,
    getVoidingXml,
  },
};
