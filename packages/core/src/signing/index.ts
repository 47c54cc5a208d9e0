export * from './blocks';
export * from './refusals';
export * from './registers';
