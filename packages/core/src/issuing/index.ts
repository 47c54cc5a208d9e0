export * from './causes';
export * from './refusals';
export * from './standing';
export * from './voidings';
