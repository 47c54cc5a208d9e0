import { z } from 'zod';
import type { FieldErrorCode } from '../api/field-errors';

interface NcfRule {
  role: 'invoice' | 'debit_note' | 'credit_note';
  /** What becomes of its ITBIS: claimed, borne as cost, or never charged. */
  itbis: 'credit' | 'cost' | 'none';
  /** Whether it has a line in the 606. */
  reported: boolean;
  /** Numbered by the buyer, so unique in the business and not per supplier. */
  selfIssued: boolean;
  supplierNeeds: 'tax_id' | 'cedula' | null;
}

const INVOICE: NcfRule = {
  role: 'invoice',
  itbis: 'credit',
  reported: true,
  selfIssued: false,
  supplierNeeds: 'tax_id',
};
const OWN_UNTAXED: NcfRule = { ...INVOICE, itbis: 'none', selfIssued: true, supplierNeeds: null };

/** A note is treated like the invoice that it modifies. */
export const NCF_RULES = {
  taxCredit: INVOICE,
  consumer: { ...INVOICE, itbis: 'cost', reported: false, supplierNeeds: null },
  debitNote: { ...INVOICE, role: 'debit_note' },
  creditNote: { ...INVOICE, role: 'credit_note' },
  informal: { ...INVOICE, selfIssued: true, supplierNeeds: 'cedula' },
  minor: OWN_UNTAXED,
  special: { ...INVOICE, itbis: 'none' },
  abroad: OWN_UNTAXED,
  /** An expense with no fiscal receipt. */
  none: { ...INVOICE, itbis: 'none', reported: false, supplierNeeds: null },
} as const satisfies Record<string, NcfRule>;
export type NcfType = keyof typeof NCF_RULES;

/** Government, export and single-income receipts are never a shop's purchase. */
const TYPES: Record<string, NcfType> = {
  B01: 'taxCredit',
  E31: 'taxCredit',
  B02: 'consumer',
  E32: 'consumer',
  B03: 'debitNote',
  E33: 'debitNote',
  B04: 'creditNote',
  E34: 'creditNote',
  B11: 'informal',
  E41: 'informal',
  B13: 'minor',
  E43: 'minor',
  B14: 'special',
  E44: 'special',
  B17: 'abroad',
  E47: 'abroad',
};

const normalizeNcf = (typed: string): string => typed.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();

/** Known from the first three characters, so that a form can follow it as it is typed. */
export const ncfTypeOf = (ncf: string | null): NcfType | undefined =>
  ncf === null ? 'none' : TYPES[normalizeNcf(ncf).slice(0, 3)];

/** The type that decides the ITBIS and the 606: for a debit note, that of the invoice it modifies. */
export function governingNcfType(ncf: string | null, modifiedNcf: string | null): NcfType | undefined {
  const type = ncfTypeOf(ncf);
  return type === 'debitNote' && modifiedNcf ? (ncfTypeOf(modifiedNcf) ?? type) : type;
}

/** An NCF has no check digit: `B`, two digits of type and eight of sequence, or `E` with two and ten. */
function ncfProblem(ncf: string, roles: readonly NcfRule['role'][]): FieldErrorCode | null {
  if (ncf === '') return 'required';
  if (!/^(B\d{10}|E\d{12})$/.test(ncf) || Number(ncf.slice(3)) === 0) return 'ncf_format';
  const type = ncfTypeOf(ncf);
  if (type && roles.includes(NCF_RULES[type].role)) return null;
  if (roles.includes('credit_note')) return 'ncf_not_credit_note';
  return type === 'creditNote' && roles.includes('debit_note') ? 'ncf_is_credit_note' : 'ncf_type';
}

export const ncfField = (...roles: NcfRule['role'][]): z.ZodString =>
  z
    .string()
    .overwrite(normalizeNcf)
    .check(({ value, issues }) => {
      const problem = ncfProblem(value, roles);
      if (problem) issues.push({ code: 'custom', message: problem, input: value });
    })
    .meta({ examples: [roles.includes('credit_note') ? 'E340000000007' : 'E310000000101'] });

export function supplierProblem(type: NcfType, taxId: string | null): FieldErrorCode | null {
  const needs = NCF_RULES[type].supplierNeeds;
  if (needs === 'cedula') return taxId?.length === 11 ? null : 'supplier_needs_cedula';
  return needs === 'tax_id' && !taxId ? 'supplier_needs_tax_id' : null;
}
