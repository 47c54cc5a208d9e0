export { hashSecret } from './attempts';
export { checkPin, setPin, verifyPin } from './pins';
export { describeSession, endSession, type NewSession, startSession } from './sessions';
export { findSetUpTaxpayer, isSetUpPending, setUp, setUpToken } from './set-up';
export { signIn } from './sign-in';
export { createUser, findUser, grantRole, replacePassword } from './users';
