import { z } from 'zod';
import { ECF_TYPES, MAX_SEQUENCE_NUMBER, sequenceExpires } from '../ecf';
import * as field from './fields';

export const MAX_CERTIFICATE_BYTES = 48 * 1024;

export const certificateInput = z.strictObject({
  /** The .p12 file in Base64. */
  file: z
    .string()
    .min(1)
    .max((MAX_CERTIFICATE_BYTES / 3) * 4, 'certificate_unreadable'),
  password: z.string().max(200),
});

export const certificate = z.object({
  holderName: z.string(),
  holderId: z.string().nullable(),
  issuerName: z.string(),
  expiresAt: z.string(),
});
export type Certificate = z.output<typeof certificate>;

const sequenceNumber = z.int('whole_number').min(1, 'too_small').max(MAX_SEQUENCE_NUMBER, 'too_large');

export const sequenceInput = z
  .strictObject({
    id: field.id,
    ecfType: z.enum(ECF_TYPES),
    /** Required for a new range. Leave it out to edit a range without moving its next number. */
    next: sequenceNumber.optional(),
    end: sequenceNumber,
    expiresOn: field.optional(field.day),
  })
  .refine((value) => value.end >= (value.next ?? 0), { path: ['end'], error: 'range_reversed' })
  .refine((value) => value.expiresOn !== null || !sequenceExpires(value.ecfType), {
    path: ['expiresOn'],
    error: 'required',
  });

export const sequence = z.object({
  id: z.string(),
  ecfType: z.enum(ECF_TYPES),
  start: z.number(),
  next: z.number(),
  end: z.number(),
  expiresOn: z.string().nullable(),
});
export type Sequence = z.output<typeof sequence>;
