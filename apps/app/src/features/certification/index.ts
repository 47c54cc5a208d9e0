export { CertificationScreen } from './certification-screen';
export { StepNumber } from './step-number';
