export { type Table, type TableColumn, type TableRow, writeXlsx } from './files/write-xlsx';
export type { SheetRecord, Values } from './formats/format';
export type { Shop } from './formats/products';
export * from './lists/importable';
export { inLanguage, type Language, type ListFormat, toTableColumns, toTableRow } from './lists/list-format';
export { type Change, type ImportRequest, planImport } from './plan';
export { RegistryFileError } from './registry/lines';
export { type RegistryRow, type RegistryTally, readRegistry } from './registry/read-registry';
