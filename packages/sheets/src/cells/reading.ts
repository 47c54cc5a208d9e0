import { type DecimalMark, field, fieldErrorsOf, foldText, type ImportProblemCode } from '@pos/core';
import { type Cell, textOf } from '../files/sheet';

export type Value = string | boolean;
export type Reading = Value | { problem: ImportProblemCode };

/** What is known beyond the cell itself. */
export interface Surroundings {
  typed: boolean;
  /** The decimal mark that the person chose. */
  chosenMark: DecimalMark | null;
  /** The one that all of the file's unambiguous numbers use. */
  seenMark: DecimalMark | null;
  round: boolean;
  /** The name in the cell's row. */
  name: string;
}

export type CellReader = (cell: Cell, around: Surroundings) => Reading;

type Rule = ReturnType<typeof field.text>;

/** Applies the rule that the record's form has. */
export function checked(rule: Rule, text: string): Reading {
  const parsed = rule.safeParse(text);
  return parsed.success ? parsed.data : { problem: fieldErrorsOf(parsed.error)[0]?.code ?? 'invalid' };
}

export const readAs =
  (rule: Rule): CellReader =>
  (cell) =>
    checked(rule, textOf(cell));

export const readText = (maxLength: number): CellReader => readAs(field.text(maxLength));

/** Only the letters and digits, so that case, accents and punctuation make no difference. */
export const wordKey = (text: string): string => foldText(text.normalize('NFKC')).replace(/[^a-z\d]/g, '');

/** Reads one of a few meanings, each with its spellings between spaces. */
export function readChoice(spellings: [meaning: Value, words: string][], problem: ImportProblemCode): CellReader {
  const meanings = new Map(spellings.flatMap(([meaning, words]) => words.split(' ').map((word) => [word, meaning])));
  return (cell) => meanings.get(wordKey(textOf(cell))) ?? { problem };
}
