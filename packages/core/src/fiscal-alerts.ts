import type { Business } from './api/business';
import type { Sequence } from './api/fiscal';
import { type Day, dayOf, daysBetween } from './calendar';
import { ECF_TYPES, type EcfType, numbersLeft, sequenceState, TILL_ECF_TYPES } from './ecf';
import { sumOf } from './money';
import type { Refusal } from './refusals';

const WARNING_DAYS = 30;
/** A range is low when this share of it, or less, is left. */
const LOW_SHARE = 0.1;

type Blocked<Code extends Refusal['code']> = Extract<Refusal, { code: Code }>;
export type SequenceBlock = Blocked<'sequence_missing' | 'sequence_exhausted' | 'sequence_expired'>;

export type FiscalAlert =
  | SequenceBlock
  | Blocked<'certificate_expired' | 'numbering_held'>
  | { code: 'not_enabled' }
  | { code: 'certificate_expiring'; expiresOn: Day }
  | { code: 'sequence_low'; ecfType: EcfType; left: number }
  | { code: 'sequence_expiring'; ecfType: EcfType; expiresOn: Day };

export const isVoidedWhole = ({ start, end }: Sequence): boolean => end < start;

/** The range that gives the next number of a type: the lowest usable one. Otherwise, why there is none. */
export function pickSequence<Range extends Pick<Sequence, 'ecfType' | 'next' | 'end' | 'expiresOn'>>(
  sequences: readonly Range[],
  ecfType: EcfType,
  today: Day,
): { range: Range } | { blocked: SequenceBlock } {
  const ranges = sequences.filter((range) => range.ecfType === ecfType).sort((a, b) => a.end - b.end);
  const range = ranges.find((candidate) => sequenceState(candidate, today) === 'usable');
  if (range) return { range };
  const latest = ranges.at(-1);
  if (!latest) return { blocked: { code: 'sequence_missing', ecfType } };
  return { blocked: { code: `sequence_${sequenceState(latest, today) as 'exhausted' | 'expired'}`, ecfType } };
}

function sequenceAlerts(sequences: readonly Sequence[], ecfType: EcfType, today: Day): FiscalAlert[] {
  const picked = pickSequence(sequences, ecfType, today);
  if ('blocked' in picked) return [picked.blocked];
  const usable = sequences.filter((range) => range.ecfType === ecfType && sequenceState(range, today) === 'usable');
  const left = sumOf(usable, numbersLeft);
  if (left <= Math.ceil((picked.range.end - picked.range.start + 1) * LOW_SHARE)) {
    return [{ code: 'sequence_low', ecfType, left }];
  }
  const expiries = usable.map((range) => range.expiresOn ?? '9999-12-31').sort();
  const expiresOn = expiries.at(-1) ?? today;
  return daysBetween(today, expiresOn) <= WARNING_DAYS ? [{ code: 'sequence_expiring', ecfType, expiresOn }] : [];
}

/** What stops a business from issuing e-CF, or soon will. */
export function fiscalAlerts(
  business: Pick<Business, 'certStatus' | 'certificateExpiresAt' | 'numberingHeld'>,
  sequences: readonly Sequence[],
  now: Date,
): FiscalAlert[] {
  if (business.numberingHeld) return [{ code: 'numbering_held' }];
  if (business.certStatus !== 'authorized' || !business.certificateExpiresAt) return [{ code: 'not_enabled' }];
  const today = dayOf(now);
  // A shop needs no range of a type that it never issues, as when it has voided the whole range.
  const held = sequences.filter((range) => !isVoidedWhole(range));
  const inUse = new Set<EcfType>([...TILL_ECF_TYPES, ...held.map(({ ecfType }) => ecfType)]);
  const alerts = ECF_TYPES.filter((type) => inUse.has(type)).flatMap((type) => sequenceAlerts(sequences, type, today));
  const expiresOn = dayOf(business.certificateExpiresAt);
  if (new Date(business.certificateExpiresAt) <= now) return [{ code: 'certificate_expired', expiresOn }, ...alerts];
  return daysBetween(today, expiresOn) <= WARNING_DAYS
    ? [{ code: 'certificate_expiring', expiresOn }, ...alerts]
    : alerts;
}
