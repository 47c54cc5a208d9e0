import type { EcfType } from '@pos/core';
import type { Layout } from '../xml';
import type { Form } from './forms';

/** An e-CF type without its letter, as DGII's tables write it. */
type TypeCode = 31 | 32 | 33 | 34 | 41 | 43 | 44 | 45 | 46 | 47;

/** By default an element is optional, appears once, and is admitted wherever its parent is. */
interface Terms {
  required?: true | TypeCode[];
  only?: TypeCode[];
  not?: TypeCode[];
  repeats?: number;
  /** Where some types differ from the rest. */
  except?: { types: TypeCode[]; form?: Form; repeats?: number };
}

/** An element as all the types have it. */
export interface Description extends Terms {
  name: string;
  form: Form | null;
  children: Description[];
}

/** An element as one type has it. It holds either a value of some form, or children. */
export interface Rule {
  name: string;
  required: boolean;
  repeats: number;
  form: Form | null;
  children: Rule[];
}

export const REQUIRED = { required: true } as const;

export const value = (name: string, form: Form, terms: Terms = {}): Description => ({
  name,
  form,
  children: [],
  ...terms,
});

export const group = (name: string, terms: Terms, children: Description[]): Description => ({
  name,
  form: null,
  children,
  ...terms,
});

/** With no type, for a format that is the same for all. */
export function ruleOf(description: Description, type?: EcfType): Rule {
  const isIn = (types: TypeCode[] = []): boolean => types.some((code) => `E${code}` === type);
  const { name, required, children, except } = description;
  const { form, repeats = 1 } = { ...description, ...(isIn(except?.types) && except) };
  return {
    name,
    required: required === true || isIn(required),
    repeats,
    form,
    children: children.filter(({ only, not }) => (only ? isIn(only) : !isIn(not))).map((child) => ruleOf(child, type)),
  };
}

export const layoutOf = ({ name, children }: Rule): Layout => ({
  name,
  children: children.map((child) => (child.form ? child.name : layoutOf(child))),
});
