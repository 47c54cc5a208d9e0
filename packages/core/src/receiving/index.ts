export * from './reception';
export * from './refusals';
export * from './urls';
