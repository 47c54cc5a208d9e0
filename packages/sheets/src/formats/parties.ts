import { checkTaxId, field } from '@pos/core';
import { readPhone, readTaxId } from '../cells/codes';
import { readAmount, readBalance } from '../cells/numbers';
import { readAs, readText } from '../cells/reading';
import type { FieldFormat, Format } from './format';
import { activeField, idField } from './shared-fields';

const MAX_NAME_LENGTH = 150;

const CONTACT_FIELDS: FieldFormat[] = [
  { field: 'surname', headings: ['apellido, apellidos, surname, last name'], read: readText(MAX_NAME_LENGTH) },
  {
    field: 'taxId',
    headings: [
      'rnc, cedula, rnc cedula, rnc o cedula, cedula rnc, cedula o rnc, rnc ced, rnc or cedula, no cedula, tax id',
      'identificacion, documento, no documento, documento identidad, tax number',
    ],
    read: readTaxId,
  },
  {
    field: 'phone',
    headings: ['telefono, telefonos, tel, telefono 1, phone, phone number, telephone, celular, cel, movil, mobile'],
    read: readPhone,
  },
  { field: 'email', headings: ['correo, correo electronico, email, mail, email address'], read: readAs(field.email) },
  {
    field: 'openingBalance',
    headings: [
      'saldo inicial, balance inicial, opening balance',
      'saldo, balance, deuda, debe, pendiente, saldo pendiente, balance pendiente, open balance, balance due',
      'saldo actual, balance actual, current balance, por cobrar, por pagar',
    ],
    read: readBalance,
    numeric: true,
  },
  activeField,
  idField,
];

function partyFormat(sheetNames: string, nameHeadings: string, ownFields: FieldFormat[]): Format {
  const headings = [
    'razon social, nombre o razon social, nombre razon social',
    `nombre, nombres, nombre completo, name, full name, first name, ${nameHeadings}`,
    'empresa, nombre comercial, company, company name',
  ];
  return {
    sheetNames,
    fields: [{ field: 'name', headings, read: readText(MAX_NAME_LENGTH) }, ...CONTACT_FIELDS, ...ownFields],
    codes: [['taxId', (digits) => digits]],
    gather: ({ surname, ...rest }) => (surname && rest.name ? { ...rest, name: `${rest.name} ${surname}` } : rest),
    complete(values, old, complain) {
      const { name, taxId } = values;
      if (typeof name === 'string' && name.length > MAX_NAME_LENGTH) complain('name', 'too_long');
      // One that is already on record was confirmed by someone who may.
      const problem = typeof taxId === 'string' && taxId !== old?.taxId && checkTaxId(taxId).problem;
      if (problem) complain('taxId', problem);
      return old ? values : { active: true, ...values };
    },
  };
}

export const customerFormat = partyFormat('clientes customers', 'cliente, nombre cliente, customer, customer name', [
  { field: 'creditLimit', headings: ['limite credito, limite, credit limit'], read: readAmount, numeric: true },
]);

export const supplierFormat = partyFormat(
  'suplidores proveedores suppliers vendors',
  'suplidor, proveedor, nombre suplidor, nombre proveedor, supplier, supplier name, vendor, vendor name',
  [],
);
