import { dayOf } from '@pos/core';
import { RegistryFileError } from '@pos/sheets';
import type { Tx } from '../db/database';
import { loadRegistry } from '../features/taxpayers';
import { OperatorError } from '../store/operator-error';
import { operatorPath } from './settings';

export async function loadRegistryFile(tx: Tx, flags: { file: string; acceptSmaller?: boolean }): Promise<string> {
  const path = operatorPath(flags.file);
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
