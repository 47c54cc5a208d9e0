import { z } from 'zod';
import { SCALE_DECIMALS } from '../barcodes';
import { CERT_STATUSES } from '../ecf';
import { SHOP_TAXES } from '../totals';
import { taxIdConfirmation } from './customers';
import * as field from './fields';

export const PAPERS = ['letter', '80mm', '58mm'] as const;
export type Paper = (typeof PAPERS)[number];

export const businessInput = z
  .strictObject({
    rnc: field.taxId,
    /** Set by an administrator whose real RNC fails the check digit. */
    rncConfirmed: z.boolean().default(false),
    legalName: field.text(150),
    tradeName: field.optional(field.text(150)),
    address: field.text(100),
    phone: field.optional(field.phone),
    pricesIncludeTax: z.boolean().default(false),
    defaultTax: z.enum(SHOP_TAXES).default('18'),
    allowNegativeStock: z.boolean().default(true),
    receiptPaper: z.enum(PAPERS).default('80mm'),
    /** Cash change is rounded to the peso. The invoice keeps its cents. */
    roundChange: z.boolean().default(false),
    /** Sales may carry the 10 % legal tip. */
    legalTip: z.boolean().default(false),
    /** Cashiers may take returns at the till. */
    cashierReturns: z.boolean().default(false),
    /** The largest discount on a line, as a percentage; null for no cap. */
    cashierDiscountCap: field.optional(field.percent),
    sellerDiscountCap: field.optional(field.percent),
    /** Null when the shop has no scale that prints labels. */
    scaleDecimals: z.literal(SCALE_DECIMALS).nullable().default(null),
  })
  .superRefine((value, context) => field.refineTaxId(context, 'rnc', value.rnc, value.rncConfirmed));

export const issuer = z.object({
  rnc: z.string(),
  legalName: z.string(),
  tradeName: z.string().nullable(),
  address: z.string(),
  phone: z.string().nullable(),
});
export type Issuer = z.output<typeof issuer>;

export const business = issuer.extend({
  id: z.string(),
  rncConfirmed: z.boolean(),
  rncConfirmation: taxIdConfirmation.nullable(),
  /** Changes with the logo, which is fetched apart. */
  logoId: z.string().nullable(),
  pricesIncludeTax: z.boolean(),
  defaultTax: z.enum(SHOP_TAXES),
  allowNegativeStock: z.boolean(),
  receiptPaper: z.enum(PAPERS),
  roundChange: z.boolean(),
  legalTip: z.boolean(),
  cashierReturns: z.boolean(),
  cashierDiscountCap: z.string().nullable(),
  sellerDiscountCap: z.string().nullable(),
  scaleDecimals: z.literal(SCALE_DECIMALS).nullable(),
  certStatus: z.enum(CERT_STATUSES),
  certificateExpiresAt: z.string().nullable(),
  authorizedAt: z.string().nullable(),
  /** When it was set up here. Absent from a row that a device cached before it was sent. */
  createdAt: z.string().optional(),
  /** The server was restored, and no eNCF is given until an administrator says where each range resumes. */
  numberingHeld: z.boolean().optional(),
  /** The server talks to the simulator in DGII's place, so its receipts have no fiscal value. */
  simulated: z.boolean(),
  /** Where customers reach the server, if the operator has said. Receipts' links start with it. */
  publicUrl: z.string().nullable(),
});
export type Business = z.output<typeof business>;

/** The `main` one serves sales made away from the till. */
export const warehouse = z.object({ id: z.string(), name: z.string(), active: z.boolean(), main: z.boolean() });
export type Warehouse = z.output<typeof warehouse>;

export const register = z.object({ id: z.string(), name: z.string(), warehouseId: z.string(), active: z.boolean() });
export type Register = z.output<typeof register>;
