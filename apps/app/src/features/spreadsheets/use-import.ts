import { type ImportKind, type ImportReport, type InputOf, MAX_IMPORT_BYTES, type queries, Refused } from '@pos/core';
import { useState } from 'react';
import { useShop, useTask } from '@/data';
import { useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { pickFile } from '@/platform/files';
import type { PickedFile } from '@/platform/types';
import { toast } from '@/ui';
import { LISTS, useLongCall } from './calls';

/** What the person has settled about the file. */
export type Choices = Pick<InputOf<typeof queries.importProducts>, 'sheet' | 'columns' | 'decimal' | 'tax' | 'round'>;

export interface Preview {
  file: PickedFile;
  choices: Choices;
  report: ImportReport;
}

export interface Importing {
  /** The report is always that of its file and choices, so what is saved is what was shown. */
  preview: Preview | null;
  isReading: boolean;
  isSaving: boolean;
  error: string | null;
  pick(): Promise<void>;
  choose(choices: Choices): void;
  save(skip: boolean): void;
}

export function useImport(kind: ImportKind): Importing {
  const t = useText(spreadsheetsText);
  const [call, shop, task] = [useLongCall(), useShop(), useTask()];
  const [preview, setPreview] = useState<Preview | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function send(file: PickedFile, choices: Choices, how: { preview: string } | { skip: string }): Promise<void> {
    try {
      setPreview({
        file,
        choices,
        report: await call(LISTS[kind].importing, { file: file.bytes, ...choices, ...how }),
      });
    } catch (error) {
      const problem = error instanceof Refused ? error.problem : null;
      if (problem?.code === 'import_problems') setPreview({ file, choices, report: problem.report });
      throw error;
    }
  }

  const read = (file: PickedFile, choices: Choices): Promise<void> =>
    task.run(() => send(file, choices, { preview: 'true' }));

  return {
    preview,
    isReading: task.isRunning && !isSaving,
    isSaving,
    error: task.error,
    async pick() {
      const file = await pickFile();
      if (!file) return;
      if (file.bytes.length > MAX_IMPORT_BYTES) return toast(t.tooLarge, { tone: 'error' });
      setPreview(null);
      await read(file, {});
    },
    choose: (choices) => void (preview && read(preview.file, { ...preview.choices, ...choices })),
    save: (skip) =>
      void task.run(async () => {
        if (!preview) return;
        setIsSaving(true);
        await send(preview.file, preview.choices, { skip: String(skip) }).finally(() => setIsSaving(false));
        void shop.pull();
      }),
  };
}
