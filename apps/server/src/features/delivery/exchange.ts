import type { DgiiMessage } from '@pos/core';
import { type DgiiAnswer, type DgiiClient, type DgiiIssuer, securityCodeHeld } from '../../dgii';

/** One signed document on its way to DGII. */
export interface Parcel {
  encf: string;
  securityCode: string;
  buyerTaxId: string | null;
  /** The summary, for an E32 that goes as one; otherwise the e-CF. */
  xml: string;
  isSummary: boolean;
  trackId: string | null;
  maybeSent: boolean;
  /** The rejections that freed this number, if it was used before. DGII still shows them under it. */
  earlierVerdicts: { trackId: string | null; messages: DgiiMessage[] }[];
  /** DGII's words, if it has said that the number is already used but not by which e-CF. */
  dispute: DgiiMessage[] | null;
  /** It has been asked about for so long that DGII's silence counts as an answer. */
  isOverdue: boolean;
}

const isValid = ({ state }: DgiiAnswer): boolean => state === 'accepted' || state === 'conditional';

/** A rejection that left the number free may be an earlier e-CF's, and sending again then risks nothing. */
function mayBeEarlier(answer: DgiiAnswer, { earlierVerdicts }: Parcel): boolean {
  const words = JSON.stringify(answer.messages);
  return (
    answer.state === 'rejected' &&
    earlierVerdicts.some(({ messages }) => !answer.numberSpent || JSON.stringify(messages) === words)
  );
}

/** What became of an earlier send whose reply was lost, if it arrived. */
async function lookFor(dgii: DgiiClient, issuer: DgiiIssuer, parcel: Parcel): Promise<DgiiAnswer | undefined> {
  if (parcel.isSummary) {
    const answer = await dgii.findSummary(issuer, parcel);
    return answer.state === 'not_found' || mayBeEarlier(answer, parcel) ? undefined : answer;
  }
  const answers: DgiiAnswer[] = [];
  for (const trackId of await dgii.findTrackIds(issuer, parcel.encf)) {
    if (parcel.earlierVerdicts.some((verdict) => verdict.trackId === trackId)) continue;
    const answer = await dgii.getVerdict(issuer, trackId);
    if (!mayBeEarlier(answer, parcel)) answers.push(answer);
  }
  const valid = answers.find(isValid);
  // Another program may have used the number, so only the security code shows that DGII's copy is this one.
  if (valid) return isValid(await dgii.isOurs(issuer, parcel)) ? valid : undefined;
  const undecided = answers.find(({ state }) => state !== 'rejected');
  // For the same reason its track id is not kept: the number is looked for again.
  if (undecided) return { ...undecided, trackId: null };
  return answers.findLast(({ alreadyUsed }) => !alreadyUsed) ?? answers.at(-1);
}

async function nextAnswer(dgii: DgiiClient, issuer: DgiiIssuer, parcel: Parcel): Promise<DgiiAnswer> {
  const { trackId, dispute } = parcel;
  if (dispute) return { state: 'rejected', trackId, messages: dispute, numberSpent: true, alreadyUsed: true };
  if (trackId) return dgii.getVerdict(issuer, trackId);
  const earlier = parcel.maybeSent ? await lookFor(dgii, issuer, parcel) : undefined;
  return earlier ?? (parcel.isSummary ? dgii.sendSummary(issuer, parcel) : dgii.sendEcf(issuer, parcel));
}

/**
 * "Already used" may be about a send of ours that was still on its way when we asked. Taken for a rejection, it would
 * lead to a second valid e-CF for the sale, so it stands only once DGII shows another e-CF, or goes on showing none.
 */
async function settleDispute(
  dgii: DgiiClient,
  issuer: DgiiIssuer,
  parcel: Parcel,
  answer: DgiiAnswer,
): Promise<DgiiAnswer> {
  const copy = await dgii.isOurs(issuer, parcel);
  if (isValid(copy)) return { ...copy, trackId: null };
  const undecided: DgiiAnswer = { ...answer, state: 'processing' };
  if (copy.state === 'processing') return undecided;
  const rejection = { ...answer, numberSpent: true };
  if (parcel.isOverdue) return rejection;
  const held = await securityCodeHeld(dgii, issuer, parcel.encf);
  const isAnothers = held !== null && held !== parcel.securityCode;
  return isAnothers || copy.state === 'rejected' ? rejection : undecided;
}

/** Takes the next step with DGII. Sending is not idempotent, so it asks before it sends a second time. */
export async function exchange(dgii: DgiiClient, issuer: DgiiIssuer, parcel: Parcel): Promise<DgiiAnswer> {
  const answer = await nextAnswer(dgii, issuer, parcel);
  return answer.alreadyUsed ? settleDispute(dgii, issuer, parcel, answer) : answer;
}
