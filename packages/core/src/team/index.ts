export * from './audit';
export * from './members';
export * from './refusals';
