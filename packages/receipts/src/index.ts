export { pdfFileName } from './file-name';
export { layOutDocument } from './layout';
export type { Anchor, BoxShape, Page, QrShape, RuleShape, Shape, TextShape, Weight } from './page';
export { leftEdge } from './page';
