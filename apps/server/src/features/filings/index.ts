import { closeMonth, reopenMonth } from './close';
import { saveMonthCredits } from './credits';
import { listFilingEntries } from './entries';
import { exportItbis, sheetFile, textFile } from './files';
import { getItbisReport, getMonthStanding, listFlaggedMonths } from './month';
import { listVoidedPapers, voidPaperNumbers, withdrawVoidedPaper } from './voided-papers';

export const filingsHandlers = {
  commands: { closeMonth, reopenMonth, saveMonthCredits, voidPaperNumbers, withdrawVoidedPaper },
  queries: {
    getMonthStanding,
    listFlaggedMonths,
    listFilingEntries,
    listVoidedPapers,
    getItbisReport,
    get606: textFile('606'),
    get607: textFile('607'),
    get608: textFile('608'),
    exportItbis,
    export606: sheetFile('606'),
    export607: sheetFile('607'),
    export608: sheetFile('608'),
  },
};
