import { resolve } from 'node:path';
import { dayOf } from '@pos/core';
import { RegistryFileError } from '@pos/sheets';
import type { Tx } from '../db/database';
import { loadRegistry } from '../features/taxpayers';
import { OperatorError } from '../store/operator-error';

export async function loadRegistryFile(tx: Tx, flags: { file: string; acceptSmaller?: boolean }): Promise<string> {
  // npm runs scripts in the project's folder, and says here where the operator stood.
  const path = resolve(process.env.INIT_CWD ?? '', flags.file);
  let tenths = 0;
  function onProgress(share: number): void {
    if (Math.floor(share * 10) === tenths) return;
    tenths = Math.floor(share * 10);
    console.error(`Read ${tenths * 10} %`);
  }
  const load = { path, today: dayOf(new Date()), acceptSmaller: flags.acceptSmaller, onProgress };
  const { taxpayers, rows, skipped, skippedLines } = await loadRegistry(tx, load).catch((error: unknown) => {
    if (!(error instanceof RegistryFileError)) throw error;
    throw new OperatorError(`${path} was not loaded, and nothing has changed. ${error.message}`);
  });
  const notes = [
    `Loaded ${taxpayers} taxpayers.`,
    skipped > 0 &&
      `Broken rows skipped: ${skipped} (line ${skippedLines.join(', ')}${skipped > skippedLines.length ? ', …' : ''}).`,
    rows > taxpayers && `Repeated numbers skipped: ${rows - taxpayers}.`,
  ];
  return notes.filter(Boolean).join('\n');
}
