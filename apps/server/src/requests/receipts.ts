import { hash } from 'node:crypto';
import { Refused } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../db/database';

export interface Outcome {
  result: unknown;
  /** The business's version that holds the command's effects. */
  version: number;
}

/** Key order and empty fields do not count, so a field added by a later release leaves old hashes standing. */
export function contentHash(name: string, content: object): string {
  const canonical = (_key: string, value: unknown): unknown =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(
          Object.entries(value)
            .filter(([, item]) => item !== null)
            .sort(([a], [b]) => (a < b ? -1 : 1)),
        )
      : value;
  return hash('sha256', JSON.stringify([name, content], canonical), 'base64url');
}

/** The first outcome of a command that this person has already run. */
export async function findReceipt(tx: Tx, id: string, content: string): Promise<Outcome | undefined> {
  const { rows } = await sql<Outcome & { content_hash: string | null }>`
    select content_hash, result, version from (select where command_ran(${id})) as ran
    left join command_receipts on id = ${id}`.execute(tx);
  const [receipt] = rows;
  if (receipt && receipt.content_hash !== content) throw new Refused({ code: 'id_reused' });
  return receipt && { result: receipt.result, version: receipt.version };
}

export async function saveReceipt(tx: Tx, id: string, content: string, result: unknown): Promise<void> {
  await sql`insert into command_receipts (id, content_hash, result)
            values (${id}, ${content}, ${JSON.stringify(result)})`.execute(tx);
}
