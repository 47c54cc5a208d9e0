export * from './comparison';
export * from './sales';
export * from './stock-value';
