export * from './accounts';
export * from './ageing';
export * from './allocation';
export * from './payments';
export * from './refusals';
export * from './withholding';
