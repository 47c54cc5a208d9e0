import type { Description } from '../format/rule';

/** The element that a column of DGII's workbook fills. */
export interface Column {
  name: string;
  /** The elements above it that repeat, outermost first, itself included; and which repeat of each, from 1. */
  repeats: { name: string; index: number }[];
  /** From the root, with those indexes: "/ECF/DetallesItems/Item[2]/NombreItem". */
  path: string;
}

/** Headings that stand for no value: the case's own name, and a table whose parts have columns of their own. */
const LABELS = ['casoprueba', 'subtotalimpuestoadicionalpaginatabla'];
/** Headings that are not their element's name, since another element has it too. */
const ALIASES: Record<string, string> = { 'DescuentoORecargo/NumeroLinea': 'NumeroLineaDoR' };
const HEADING = /^(\w+)((?:\[[1-9]\d{0,4}\])*)$/;

type Trail = Description[];

const isRepeated = ({ repeats = 1 }: Description): boolean => repeats > 1;

const trailsOf = (element: Description): Trail[] =>
  element.form ? [[element]] : element.children.flatMap(trailsOf).map((trail) => [element, ...trail]);

function headingOf(trail: Trail): string {
  const names = trail.slice(-2).map(({ name }) => name);
  return (ALIASES[names.join('/')] ?? names.at(-1) ?? '').toLowerCase();
}

function columnOf(trail: Trail, indexes: number[]): Column {
  const column: Column = { name: '', repeats: [], path: '' };
  for (const element of trail) {
    column.name = element.name;
    column.path += `/${element.name}`;
    if (!isRepeated(element)) continue;
    const index = indexes[column.repeats.length] ?? 1;
    column.repeats.push({ name: element.name, index });
    column.path += `[${index}]`;
  }
  return column;
}

/**
 * Reads headings like "TipoCodigo[3][2]", whatever their case and spaces. The count of indexes tells a line's
 * `TipoImpuesto` from the header's. DGII gives subtotals no index, and a page's additional taxes a needless [1].
 */
export function headingReader(format: Description): (heading: string) => Column | 'label' | null {
  const trails = new Map<string, Trail[]>();
  for (const trail of trailsOf(format)) trails.set(headingOf(trail), [...(trails.get(headingOf(trail)) ?? []), trail]);
  const depthOf = (trail: Trail): number => trail.filter(isRepeated).length;

  return (heading) => {
    const [, name = '', brackets = ''] = HEADING.exec(heading.replace(/\s/g, '').toLowerCase()) ?? [];
    if (LABELS.includes(name)) return 'label';
    const indexes = (brackets.match(/\d+/g) ?? []).map(Number);
    const candidates = trails.get(name) ?? [];
    const trail = candidates.find((some) => depthOf(some) === indexes.length) ?? candidates[0];
    if (!trail || indexes.slice(depthOf(trail)).some((index) => index !== 1)) return null;
    return columnOf(trail, indexes);
  };
}
