import { z } from 'zod';
import { dgiiMessage } from '../api/documents';
import * as field from '../api/fields';
import { ECF_TYPES, formatEncf, MAX_SEQUENCE_NUMBER } from '../ecf';
import { sumOf } from '../money';

export const MAX_VOIDED_SPANS = 200;

const number = z.int('whole_number').min(1, 'too_small').max(MAX_SEQUENCE_NUMBER, 'too_large');

/** Both ends are included. */
export const numberSpan = z
  .strictObject({ ecfType: z.enum(ECF_TYPES), from: number, to: number })
  .refine(({ from, to }) => from <= to, { path: ['from'], error: 'after_range_end' });
export type NumberSpan = z.output<typeof numberSpan>;

export const spanSize = ({ from, to }: NumberSpan): number => to - from + 1;

export const spansOverlap = (a: NumberSpan, b: NumberSpan): boolean =>
  a.ecfType === b.ecfType && a.from <= b.to && b.from <= a.to;

export const formatSpan = ({ ecfType, from, to }: NumberSpan): string =>
  from === to ? formatEncf(ecfType, from) : `${formatEncf(ecfType, from)} – ${formatEncf(ecfType, to)}`;

/** Each span is the unused end of a range, or one number that DGII freed and that was not used again. */
export const voidingInput = z.strictObject({
  id: field.id,
  spans: z
    .array(numberSpan)
    .min(1)
    .max(MAX_VOIDED_SPANS)
    // An ANECF has ten digits for its count.
    .refine((spans) => sumOf(spans, spanSize) <= MAX_SEQUENCE_NUMBER, 'too_large'),
});

/** `unconfirmed`: DGII refused a repeat, which it may do because a send whose reply was lost had succeeded. */
const VOIDING_STATUSES = ['pending', 'voided', 'partial', 'refused', 'unconfirmed'] as const;
export type VoidingStatus = (typeof VOIDING_STATUSES)[number];

export const voiding = z.object({
  id: z.string(),
  spans: z.array(numberSpan),
  status: z.enum(VOIDING_STATUSES),
  /** DGII's answer, or why it could not be reached. */
  messages: z.array(dgiiMessage),
  signedAt: z.string(),
  authorName: z.string(),
  mayRepeat: z.boolean(),
});
export type Voiding = z.output<typeof voiding>;
