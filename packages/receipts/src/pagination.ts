import { type Block, heightOf } from './blocks';

/** What one page holds between its header and its footer. */
interface Sheet {
  rows: Block[];
  /** The position of the first of `rows` among the document's lines. */
  start: number;
  closing: Block[];
}

/** The end of the longest run from `start` that fits. It takes at least one block, so that paging always advances. */
function endOfRun(blocks: readonly Block[], start: number, room: number): number {
  let left = room;
  let end = start;
  for (let block = blocks[end]; block && (block.height <= left || end === start); block = blocks[++end]) {
    left -= block.height;
  }
  return end;
}

/**
 * Shares the lines and the closing (totals and payments) among pages with `room` for them. The closing stays whole
 * and keeps a line above it, unless it is too long for that; then it follows on pages of its own.
 */
export function paginate(rows: readonly Block[], closing: readonly Block[], room: number): Sheet[] {
  const sheets: Sheet[] = [];
  const roomAboveClosing = room - heightOf(closing);
  const keepsLastRow = heightOf(rows.slice(-1)) <= roomAboveClosing;
  for (let start = 0; start < rows.length; ) {
    if (keepsLastRow && endOfRun(rows, start, roomAboveClosing) === rows.length) {
      return [...sheets, { rows: rows.slice(start), start, closing: [...closing] }];
    }
    const end = Math.min(endOfRun(rows, start, room), rows.length - (keepsLastRow ? 1 : 0));
    sheets.push({ rows: rows.slice(start, end), start, closing: [] });
    start = end;
  }
  for (let start = 0; start < closing.length; ) {
    const end = endOfRun(closing, start, room);
    sheets.push({ rows: [], start: rows.length, closing: closing.slice(start, end) });
    start = end;
  }
  return sheets;
}
