import type { ExpectedValue } from '@pos/core';
import type { Fields } from '../xml';
import type { Rule } from './rule';

interface Fault {
  code: 'missing' | 'too_many' | 'bad_value';
  name: string;
  /** The values among which the element's is, or should be. */
  within: Fields;
  expected?: ExpectedValue;
}

const holdsAnything = (rule: Rule, fields: Fields): boolean =>
  Boolean(fields[rule.name]?.length) || rule.children.some((child) => holdsAnything(child, fields));

/** The value to ask for when a whole group is absent, since only values have columns. */
function firstValueOf(rule: Rule): Rule {
  const child = rule.children.find(({ required }) => required) ?? rule.children[0];
  return child ? firstValueOf(child) : rule;
}

function* checkOnce(rule: Rule, within: Fields): Generator<Fault> {
  const { name, form, children } = rule;
  const given = within[name];
  if (form && typeof given === 'string' && !form.accepts(given)) {
    yield { code: 'bad_value', name, within, expected: form.expected };
  }
  for (const child of children) yield* faultsOf(child, within);
}

/** What DGII's schema would refuse in the XML written from these values. */
export function* faultsOf(rule: Rule, fields: Fields): Generator<Fault> {
  if (!holdsAnything(rule, fields)) {
    if (rule.required) yield { code: 'missing', name: firstValueOf(rule).name, within: fields };
    return;
  }
  const given = fields[rule.name];
  const repeats: readonly Fields[] = Array.isArray(given) ? given : [fields];
  const extra = repeats[rule.repeats];
  if (extra) yield { code: 'too_many', name: Object.keys(extra)[0] ?? rule.name, within: extra };
  for (const repeat of repeats.slice(0, rule.repeats)) yield* checkOnce(rule, repeat);
}
