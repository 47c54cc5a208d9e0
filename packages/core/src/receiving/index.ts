export * from './costing';
export * from './exchanges';
export * from './inbox';
export * from './received-ecf';
export * from './reception';
export * from './refusals';
export * from './urls';
