import { field } from '@pos/core';
import { readYesOrNo } from '../cells/choices';
import { readAs } from '../cells/reading';
import type { FieldFormat } from './format';

export const activeField: FieldFormat = { field: 'active', headings: ['activo, activa, active'], read: readYesOrNo };

/** Exports carry it, so that a record without a code can be renamed, or told from a namesake. */
export const idField: FieldFormat = {
  field: 'id',
  headings: ['id mostrador, mostrador id'],
  read: readAs(field.text(36).toLowerCase()),
};
