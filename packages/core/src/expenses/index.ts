export * from './documents';
export * from './lines';
export * from './refusals';
export * from './schemas';
