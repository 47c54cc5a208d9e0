import { ECF_TYPES, type EcfType } from '@pos/core';
import { ACECF_RULE } from './format/approval';
import { ECF_RULES } from './format/ecf';
import { layoutOf } from './format/rule';
import { RFCE_RULE } from './format/summary';
import type { Layout } from './xml';

export const ECF_LAYOUTS = Object.fromEntries(ECF_TYPES.map((type) => [type, layoutOf(ECF_RULES[type])])) as Record<
  EcfType,
  Layout
>;

export const RFCE_LAYOUT = layoutOf(RFCE_RULE);
export const ACECF_LAYOUT = layoutOf(ACECF_RULE);
