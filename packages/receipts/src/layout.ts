import type { Document, Paper } from '@pos/core';
import { describeDocument } from './content';
import { layOutLetter } from './letter';
import type { Page } from './page';
import { layOutRoll } from './roll';
import type { PrintOptions } from './standing';

/** A document's printed form as plain data, which the screen and the PDF both draw. */
export function layOutDocument(document: Document, paper: Paper, options: PrintOptions = {}): Page[] {
  const content = describeDocument(document, options);
  return paper === 'letter' ? layOutLetter(content) : layOutRoll(content, paper);
}
