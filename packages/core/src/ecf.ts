import { type Day, daysBetween } from './calendar';
import type { Cents } from './money';

export const ECF_TYPES = ['E31', 'E32', 'E33', 'E34', 'E41', 'E43', 'E44', 'E45', 'E46', 'E47'] as const;
export type EcfType = (typeof ECF_TYPES)[number];
export const TILL_ECF_TYPES = ['E31', 'E32'] as const;
export const SALE_ECF_TYPES = [...TILL_ECF_TYPES, 'E44', 'E45', 'E46'] as const;
export type SaleEcfType = (typeof SALE_ECF_TYPES)[number];
/** The business issues these for its own purchases. */
export const EXPENSE_ECF_TYPES = ['E41', 'E43', 'E47'] as const;
export type ExpenseEcfType = (typeof EXPENSE_ECF_TYPES)[number];

/** The one rate that every line of these types has. */
export const FIXED_TAXES: Partial<Record<EcfType, 'exempt' | '0'>> = {
  E43: 'exempt',
  E44: 'exempt',
  E46: '0',
  E47: 'exempt',
};

/** Why an e-CF names another receipt, with DGII's code and the words that it requires in print. */
export const MODIFICATIONS = {
  annuls: { code: '1', words: 'Anula el NCF modificado' },
  amounts: { code: '3', words: 'Corrige montos del NCF modificado' },
  paper: { code: '4', words: 'Reemplazo NCF emitido en contingencia' },
  consumer: { code: '5', words: 'Referencia Factura Consumo Electrónica' },
} as const;
export type ModificationKind = keyof typeof MODIFICATIONS;

/** The paper series of a contingency, and the e-CF that replaces each. */
export const PAPER_TYPES: Partial<Record<string, SaleEcfType>> = {
  B01: 'E31',
  B02: 'E32',
  B14: 'E44',
  B15: 'E45',
  B16: 'E46',
};

/** The names that DGII requires in print. */
export const ECF_TYPE_NAMES: Record<EcfType, string> = {
  E31: 'Factura de Crédito Fiscal Electrónica',
  E32: 'Factura de Consumo Electrónica',
  E33: 'Nota de Débito Electrónica',
  E34: 'Nota de Crédito Electrónica',
  E41: 'Comprobante Electrónico de Compras',
  E43: 'Comprobante Electrónico para Gastos Menores',
  E44: 'Comprobante Electrónico para Regímenes Especiales',
  E45: 'Comprobante Electrónico Gubernamental',
  E46: 'Comprobante Electrónico para Exportaciones',
  E47: 'Comprobante Electrónico para Pagos al Exterior',
};

export const DGII_ENVIRONMENTS = ['testecf', 'certecf', 'ecf'] as const;
export type DgiiEnvironment = (typeof DGII_ENVIRONMENTS)[number];

export const CERT_STATUSES = ['none', 'pending', 'authorized'] as const;

export const FISCAL_STATUSES = ['not_fiscal', 'queued', 'sent', 'accepted', 'conditional', 'rejected'] as const;
export type FiscalStatus = (typeof FISCAL_STATUSES)[number];

export const MAX_ECF_LINES = 1000;
export const MAX_SEQUENCE_NUMBER = 9_999_999_999;
/** From this total an E32 must name its buyer and goes to DGII whole; under it, as a summary. */
export const CONSUMER_INVOICE_LIMIT: Cents = 25_000_000;

export const goesAsSummary = (type: EcfType, total: Cents): boolean => type === 'E32' && total < CONSUMER_INVOICE_LIMIT;

/** Whether a buyer is identified as the type demands. A note repeats its invoice's buyer, if that had one. */
export function hasRequiredBuyer(
  type: EcfType,
  total: Cents,
  buyer: { taxId: string | null; foreignId?: string | undefined } | null,
): boolean {
  if (type === 'E31' || type === 'E41' || type === 'E45') return Boolean(buyer?.taxId);
  if (type === 'E44' || (type === 'E32' && !goesAsSummary(type, total)))
    return Boolean(buyer?.taxId ?? buyer?.foreignId);
  return type !== 'E46' || buyer !== null;
}

/** DGII grants E32 and E34 ranges without an expiry. */
export const sequenceExpires = (type: EcfType): boolean => type !== 'E32' && type !== 'E34';

export const formatEncf = (type: EcfType, number: number): string => `${type}${String(number).padStart(10, '0')}`;

interface SequenceRange {
  next: number;
  end: number;
  expiresOn: Day | null;
}

export const numbersLeft = (range: SequenceRange): number => Math.max(0, range.end - range.next + 1);

export function sequenceState(range: SequenceRange, today: Day): 'usable' | 'exhausted' | 'expired' {
  if (numbersLeft(range) === 0) return 'exhausted';
  return range.expiresOn !== null && daysBetween(today, range.expiresOn) < 0 ? 'expired' : 'usable';
}

/** Each unit with its printed name and its code in DGII's table of units. */
export const UNITS = {
  unit: { name: 'Unidad', code: 43 },
  piece: { name: 'Pieza', code: 34 },
  box: { name: 'Caja', code: 6 },
  pack: { name: 'Paquete', code: 31 },
  bag: { name: 'Funda', code: 2 },
  sack: { name: 'Saco', code: 46 },
  dozen: { name: 'Docena', code: 13 },
  pair: { name: 'Par', code: 32 },
  bottle: { name: 'Botella', code: 5 },
  can: { name: 'Lata', code: 47 },
  pound: { name: 'Libra', code: 23 },
  kilogram: { name: 'Kilogramo', code: 21 },
  ounce: { name: 'Onza', code: 61 },
  quintal: { name: 'Quintal', code: 51 },
  litre: { name: 'Litro', code: 24 },
  gallon: { name: 'Galón', code: 15 },
  metre: { name: 'Metro', code: 26 },
  squareMetre: { name: 'Metro cuadrado', code: 27 },
  cubicMetre: { name: 'Metro cúbico', code: 28 },
  foot: { name: 'Pie', code: 33 },
  yard: { name: 'Yarda', code: 41 },
  hour: { name: 'Hora', code: 19 },
  day: { name: 'Día', code: 12 },
} as const;
export type Unit = keyof typeof UNITS;
export const UNIT_KEYS = Object.keys(UNITS) as [Unit, ...Unit[]];

const COUNTED_UNITS: readonly Unit[] = [
  'unit',
  'piece',
  'box',
  'pack',
  'bag',
  'sack',
  'dozen',
  'pair',
  'bottle',
  'can',
];
export const isSoldByMeasure = (unit: Unit): boolean => !COUNTED_UNITS.includes(unit);

export const ITEM_KINDS = ['goods', 'service'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];
