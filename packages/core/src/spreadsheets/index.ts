export type { ExportName } from './exports';
export * from './import-report';
export * from './imports';
export * from './refusals';
