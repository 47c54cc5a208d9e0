export * from './logo';
export * from './refusals';
export * from './registry';
