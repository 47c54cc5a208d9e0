export type { ExportName } from './endpoints';
export * from './import-report';
export * from './imports';
export * from './refusals';
