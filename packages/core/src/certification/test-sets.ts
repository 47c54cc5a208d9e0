import { z } from 'zod';
import { dgiiMessage } from '../api/documents';

/** DGII's two workbooks, and the documents made from the business's own data. */
const TEST_SET_KINDS = ['data', 'approvals', 'simulation'] as const;
export type TestSetKind = (typeof TEST_SET_KINDS)[number];

export const MAX_TEST_PROBLEMS = 100;

/** Values by element name, at whatever depth. An element that repeats takes a list, with one entry for each repeat. */
export interface EcfFields {
  readonly [name: string]: string | null | readonly EcfFields[];
}

export function textIn(fields: EcfFields, name: string): string | null {
  const value = fields[name];
  return typeof value === 'string' ? value : null;
}

/** A group that is given once may have its values beside its parent's. */
export function repeatsIn(fields: EcfFields, name: string): readonly EcfFields[] {
  const value = fields[name];
  return Array.isArray(value) ? value : [fields];
}

const expectedValue = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), min: z.number(), max: z.number() }),
  z.object({ kind: z.literal('words'), max: z.number() }),
  z.object({ kind: z.literal('whole'), min: z.number(), max: z.number() }),
  z.object({
    kind: z.literal('decimal'),
    digits: z.number(),
    places: z.number(),
    positive: z.boolean(),
    padded: z.boolean(),
  }),
  z.object({ kind: z.literal('code'), choices: z.string() }),
  z.object({ kind: z.literal('like'), example: z.string() }),
  z.object({ kind: z.literal('place') }),
]);
export type ExpectedValue = z.output<typeof expectedValue>;

const testProblem = z.object({
  code: z.enum([
    'unknown_column',
    'repeated_column',
    'missing',
    'not_in_type',
    'too_many',
    'bad_value',
    'date_cell',
    'other_rnc',
    'number_of_other_type',
    'repeated_number',
    'no_invoice',
    'other_total',
  ]),
  sheet: z.string(),
  row: z.number(),
  /** Its letter. Null when the sheet lacks the column. */
  column: z.string().nullable(),
  heading: z.string(),
  value: z.string().nullable(),
  expected: expectedValue.optional(),
});
export type TestProblem = z.output<typeof testProblem>;

export const testSetReport = z.object({
  /** The first ones. With any, nothing was kept. */
  problems: z.array(testProblem),
  problemCount: z.number(),
});
export type TestSetReport = z.output<typeof testSetReport>;

const testDocument = z.object({
  id: z.string(),
  encf: z.string(),
  total: z.string(),
  /** DGII's service takes its summary, and the full E32 is uploaded in the portal. */
  summarized: z.boolean(),
  /** `sending` has had no reply, `sent` no verdict. `vouched` is one that a person saw accepted in the portal. */
  status: z.enum(['waiting', 'sending', 'sent', 'accepted', 'conditional', 'vouched', 'rejected']),
  messages: z.array(dgiiMessage),
});
export type TestDocument = z.output<typeof testDocument>;

export const hasPassed = ({ status }: Pick<TestDocument, 'status'>): boolean =>
  status === 'accepted' || status === 'conditional' || status === 'vouched';

export const testSet = z.object({
  id: z.string(),
  kind: z.enum(TEST_SET_KINDS),
  fileName: z.string().nullable(),
  /** `ready` is checked but not signed. `unconfirmed` lost a reply, which the certification service cannot look up. */
  status: z.enum(['ready', 'sending', 'paused', 'unconfirmed', 'rejected', 'accepted']),
  /** Why the last call to DGII failed. */
  trouble: z.string().nullable(),
  /** In sending order. */
  documents: z.array(testDocument),
});
export type TestSet = z.output<typeof testSet>;
