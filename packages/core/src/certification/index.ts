export * from './checklist';
export * from './refusals';
export * from './test-sets';
