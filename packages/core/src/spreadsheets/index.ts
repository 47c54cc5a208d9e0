export * from './import-report';
export * from './imports';
export * from './refusals';
