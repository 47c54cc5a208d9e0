import { parentPort } from 'node:worker_threads';
import { type ImportReport, type Problem, Refused } from '@pos/core';
import { readTestWorkbook, type WorkbookRequest } from '@pos/dgii';
import { type ImportRequest, planImport, readLiteralSheets } from '@pos/sheets';

// Long lists cross between threads as pages of JSON: cloning their objects at once would stall the server's thread.

const CHANGES_PER_PAGE = 100;

export interface SheetJobs {
  plan: {
    input: Omit<ImportRequest, 'records'> & { pages: string[] };
    output: { report: ImportReport; pages: string[] };
  };
  testSet: { input: WorkbookRequest & { bytes: Uint8Array }; output: ReturnType<typeof readTestWorkbook> };
}

export type SheetReply = { output: unknown } | { problem: Problem } | { error: unknown };

const unpage = <Item>(pages: string[]): Item[] => pages.flatMap((page) => JSON.parse(page) as Item[]);

const jobs: { [Job in keyof SheetJobs]: (input: SheetJobs[Job]['input']) => Promise<SheetJobs[Job]['output']> } = {
  async plan({ pages, ...request }) {
    const { report, changes } = await planImport({ ...request, records: unpage(pages) });
    return {
      report,
      pages: Array.from({ length: Math.ceil(changes.length / CHANGES_PER_PAGE) }, (_, page) =>
        JSON.stringify(changes.slice(page * CHANGES_PER_PAGE, (page + 1) * CHANGES_PER_PAGE)),
      ),
    };
  },
  async testSet({ bytes, ...request }) {
    const sheets = await readLiteralSheets(bytes);
    if (!sheets) throw new Refused({ code: 'not_a_test_set', fault: 'not_a_workbook' });
    return readTestWorkbook(sheets, request);
  },
};

const reply = (message: SheetReply): void => parentPort?.postMessage(message);

parentPort?.on('message', async ({ job, input }: { job: keyof SheetJobs; input: never }) => {
  try {
    reply({ output: await jobs[job](input) });
  } catch (error) {
    reply(error instanceof Refused ? { problem: error.problem } : { error });
  }
});
