export * from './counts';
export * from './entries';
export * from './levels';
export * from './places';
export * from './refusals';
export * from './repricing';
