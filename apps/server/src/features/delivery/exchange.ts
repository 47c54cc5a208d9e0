import type { DgiiAnswer, DgiiClient, DgiiIssuer } from '../../dgii';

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
}

const isValid = (answer: DgiiAnswer): boolean => answer.state === 'accepted' || answer.state === 'conditional';

/** What became of an earlier send whose reply was lost, if it arrived. */
async function lookFor(dgii: DgiiClient, issuer: DgiiIssuer, parcel: Parcel): Promise<DgiiAnswer | undefined> {
  if (parcel.isSummary) {
    const answer = await dgii.findSummary(issuer, parcel);
    return answer.state === 'not_found' ? undefined : answer;
  }
  const answers: DgiiAnswer[] = [];
  for (const trackId of await dgii.findTrackIds(issuer, parcel.encf))
    answers.push(await dgii.getVerdict(issuer, trackId));
  const valid = answers.find(isValid);
  // Another program may have used the number, so only the security code shows that DGII's copy is this one.
  if (valid) return isValid(await dgii.isOurs(issuer, parcel)) ? valid : undefined;
  return answers.find((answer) => answer.state !== 'rejected') ?? answers.at(-1);
}

async function nextAnswer(dgii: DgiiClient, issuer: DgiiIssuer, parcel: Parcel): Promise<DgiiAnswer> {
  if (parcel.trackId) return dgii.getVerdict(issuer, parcel.trackId);
  const earlier = parcel.maybeSent ? await lookFor(dgii, issuer, parcel) : undefined;
  return earlier ?? (parcel.isSummary ? dgii.sendSummary(issuer, parcel) : dgii.sendEcf(issuer, parcel));
}

/** Takes the next step with DGII. Sending is not idempotent, so it asks before it sends a second time. */
export async function exchange(dgii: DgiiClient, issuer: DgiiIssuer, parcel: Parcel): Promise<DgiiAnswer> {
  const answer = await nextAnswer(dgii, issuer, parcel);
  if (!answer.alreadyUsed) return answer;
  // A send that was still on its way when we asked may have taken the number.
  const copy = await dgii.isOurs(issuer, parcel);
  return copy.state === 'not_found' || copy.state === 'rejected' ? answer : { ...copy, trackId: answer.trackId };
}
