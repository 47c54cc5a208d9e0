import { z } from 'zod';
import { customer } from '../api/customers';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import { checkTaxId } from '../tax-id';
import { logo, logoInput } from './logo';
import { taxpayerLookup, taxpayerLookupInput } from './registry';

export const taxpayersCommands = {
  saveLogo: {
    method: 'PUT',
    path: 'logo',
    permission: 'business.manage',
    summary: 'Set the logo that letter-size documents carry',
    input: logoInput,
    output: logo.omit({ data: true }),
  },
  removeLogo: {
    method: 'POST',
    path: 'logo/remove',
    permission: 'business.manage',
    summary: 'Print documents without a logo',
    input: field.nothing,
    output: field.nothing,
  },
  confirmCustomerTaxId: {
    method: 'PUT',
    path: 'customers/:id/confirmed-tax-id',
    permission: 'taxIds.confirm',
    summary: 'Give a customer a real RNC or cédula that fails the check digit, on record',
    input: z.strictObject({
      id: field.id,
      taxId: field.taxId.refine((value) => checkTaxId(value).problem !== null, 'nothing_to_confirm'),
    }),
    output: customer,
  },
} as const satisfies Record<string, Command>;

export const taxpayersQueries = {
  getLogo: {
    method: 'GET',
    path: 'logo',
    permission: 'member',
    summary: "The business's logo",
    input: field.nothing,
    output: z.object({ logo: logo.nullable() }),
  },
  findTaxpayer: {
    method: 'GET',
    path: 'taxpayer-lookup',
    permission: 'member',
    summary: "An RNC or cédula in the loaded copy of DGII's public registry",
    input: taxpayerLookupInput,
    output: taxpayerLookup,
  },
} as const satisfies Record<string, BusinessEndpoint>;
