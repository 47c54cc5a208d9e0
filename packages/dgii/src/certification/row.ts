import type { TestProblem } from '@pos/core';
import { faultsOf } from '../format/check';
import type { Form } from '../format/forms';
import type { Rule } from '../format/rule';
import { ANONYMOUS_BUYER } from '../invoice-fields';
import type { Fields } from '../xml';
import type { Column } from './columns';

/** A cell that has a value. */
export interface Entry {
  column: Column;
  letter: string;
  heading: string;
  text: string;
  /** How the workbook stores it. DGII's own cells are text, bar the approvals' amounts. */
  stored: 'text' | 'number' | 'date';
}

export type RowProblem = Omit<TestProblem, 'sheet' | 'row'>;

export const problemAt = ({ letter, heading, text }: Entry, code: TestProblem['code']): RowProblem => ({
  code,
  column: letter,
  heading,
  value: text,
});

/** One repeat of an element, or the whole document, while it is being filled. */
interface Scope {
  fields: Record<string, Fields[string]>;
  entries: Map<string, Entry>;
  /** As headings write them: "[3][2]". */
  indexes: string;
}

function formAt(rule: Rule, path: string): Form | null {
  let found: Rule | undefined = rule;
  for (const step of path
    .replace(/\[\d+\]/g, '')
    .split('/')
    .slice(2)) {
    found = found?.children.find(({ name }) => name === step);
  }
  return found?.form ?? null;
}

/** Free text is kept to the letter. An amount gains zeros only where its element cannot go without them. */
function textOf({ text, stored }: Entry, { expected, accepts }: Form): string {
  if (expected.kind === 'text') return text;
  const given = text.trim();
  const [, whole, fraction = ''] = /^(-?\d+)(?:\.(\d+))?$/.exec(given) ?? [];
  if (!whole || accepts(given)) return given;
  if (expected.kind === 'decimal' && expected.padded) return `${whole}.${fraction.padEnd(expected.places, '0')}`;
  return stored === 'number' && Number(fraction) === 0 ? whole : given;
}

const byRepeat = (a: Entry, b: Entry): number =>
  [0, 1].map((at) => (a.column.repeats[at]?.index ?? 0) - (b.column.repeats[at]?.index ?? 0)).find(Boolean) ?? 0;

/**
 * A row's values, shaped for the XML, and all that the schema would refuse in them. `pending` stands in for the
 * values that exist only once it is signed. A repeat that is left empty is skipped.
 */
export function buildRow(entries: Entry[], rule: Rule, pending: Fields): { fields: Fields; problems: RowProblem[] } {
  const root: Scope = { fields: {}, entries: new Map(), indexes: '' };
  const scopes = new Map<string, Scope>();
  const problems: RowProblem[] = [];

  function scopeOf({ repeats }: Column): Scope {
    let [scope, key] = [root, ''];
    for (const { name, index } of repeats) {
      key += `/${name}[${index}]`;
      const inner = scopes.get(key) ?? { fields: {}, entries: new Map(), indexes: `${scope.indexes}[${index}]` };
      if (!scopes.has(key)) scope.fields[name] = [...((scope.fields[name] ?? []) as Fields[]), inner.fields];
      scopes.set(key, inner);
      scope = inner;
    }
    return scope;
  }

  for (const entry of [...entries].sort(byRepeat)) {
    const form = formAt(rule, entry.column.path);
    if (!form) {
      problems.push(problemAt(entry, 'not_in_type'));
      continue;
    }
    const scope = scopeOf(entry.column);
    scope.fields[entry.column.name] = textOf(entry, form);
    scope.entries.set(entry.column.name, entry);
  }
  const hasBuyer = entries.some(({ column }) => column.path.includes('/Comprador/'));
  if (!hasBuyer && root.fields.TipoeCF === '32') root.fields.RazonSocialComprador = ANONYMOUS_BUYER;

  const byFields = new Map<Fields, Scope>([...scopes.values()].map((scope) => [scope.fields, scope]));
  for (const { code, name, within, expected } of faultsOf(rule, { ...root.fields, ...pending })) {
    const scope = byFields.get(within) ?? root;
    const entry = scope.entries.get(name);
    // A spreadsheet that made a date of "01-04-2020" may have swapped its day and month, so it is never read back.
    if (entry?.stored === 'date') problems.push(problemAt(entry, 'date_cell'));
    else if (entry) problems.push({ ...problemAt(entry, code), ...(expected && { expected }) });
    else problems.push({ code, column: null, heading: name + scope.indexes, value: null });
  }
  return { fields: root.fields, problems };
}
