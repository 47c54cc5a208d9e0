import { type CommandEnvelope, type InputOf, type PushResult, push, queries, Refused } from '@pos/core';
import { Unreachable } from './api';
import { toBatches } from './batches';
import { type Entry, envelopeOf, sameContent } from './entry';
import type { Link } from './link';
import type { Replayer } from './replay';
import type { Replica, Revise } from './replica';

export interface Channel {
  link: Link;
  replica: Replica;
  replayer: Replayer;
  /** Whose replica it is, if not the signed-in person's. */
  authorId?: string;
}

/**
 * Pushes every unsent command in order, then `live` if given, and records the answers, except that to `live`.
 * Overlapping calls are harmless: each request keeps the order, and the server runs a command once.
 */
export async function sendQueue(channel: Channel, live?: CommandEnvelope): Promise<Map<string, PushResult>> {
  const { replica } = channel;
  const unsent = replica.queue.filter(({ state }) => state === 'unsent').map(envelopeOf);
  const answers = new Map<string, PushResult>();
  for (const batch of toBatches(live ? [...unsent, live] : unsent)) {
    const revisions: [string, Revise][] = [];
    for (const [envelope, answer] of await pushAfterReplay(channel, batch)) {
      answers.set(envelope.id, answer);
      if (envelope === live) continue;
      revisions.push([
        envelope.id,
        (entry) => (entry?.state === 'unsent' && sameContent(entry, envelope) ? answered(entry, answer) : entry),
      ]);
    }
    await replica.revise(revisions);
  }
  return answers;
}

type Answers = [CommandEnvelope, PushResult][];

/** New commands may name a shift or a customer that a restored server has yet to get back. */
async function pushAfterReplay({ link, replayer, authorId }: Channel, commands: CommandEnvelope[]): Promise<Answers> {
  const attempt = (): Promise<Answers> => pushBatch(link, { commands, authorId, restoreId: replayer.restoreId });
  try {
    return await attempt();
  } catch (error) {
    if (!(error instanceof Refused) || error.problem.code !== 'server_restored') throw error;
    await replayer.replay(error.problem.restoreId);
    return attempt();
  }
}

export async function pushBatch(link: Link, batch: InputOf<typeof push>): Promise<Answers> {
  const { commands } = batch;
  try {
    const { results } = await link.call(push, batch);
    return commands.map((envelope, index) => {
      const result = results[index];
      if (result?.id !== envelope.id) throw new Unreachable('not_the_api');
      return [envelope, result];
    });
  } catch (error) {
    if (!(error instanceof Refused) || ![400, 413, 422].includes(error.problem.status)) throw error;
    // The request as a whole was unacceptable: halve it until the command at fault is alone.
    if (commands.length === 1) {
      return commands.map((envelope) => [envelope, { id: envelope.id, outcome: 'refused', problem: error.problem }]);
    }
    const half = Math.ceil(commands.length / 2);
    return [
      ...(await pushBatch(link, { ...batch, commands: commands.slice(0, half) })),
      ...(await pushBatch(link, { ...batch, commands: commands.slice(half) })),
    ];
  }
}

/** A command after the server's answer. One that failed or was refused stays unsent. */
export function answered(entry: Entry, answer: PushResult): Entry {
  if ('problem' in answer && answer.problem.code === 'id_reused') {
    return { ...entry, state: 'conflict', problem: answer.problem, proof: answer.proof };
  }
  switch (answer.outcome) {
    case 'done': {
      const { version, result, proof } = answer;
      return { ...entry, state: 'done', version, result, proof, problem: undefined };
    }
    case 'parked':
      return { ...entry, state: 'parked', problem: answer.problem };
    case 'refused':
      return entry.problem?.detail === answer.problem.detail ? entry : { ...entry, problem: answer.problem };
    case 'failed':
      return entry;
  }
}

/** The sale that the server has under this id, if the person may see one. */
export async function fetchLanded(link: Link, id: string): Promise<Pick<Entry, 'result' | 'proof'> | undefined> {
  try {
    const result = await link.call(queries.getDocument, { id });
    const proof = (await link.call(queries.getProofs, { ids: [id] })).proofs[id];
    return { result, ...(proof && { proof }) };
  } catch (error) {
    if (error instanceof Refused && error.problem.code === 'not_found') return undefined;
    throw error;
  }
}
