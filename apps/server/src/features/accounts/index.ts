export { countUse, hashSecret } from './attempts';
export { barDevice } from './barring';
export { lastSavedCodeMail, mailNextInvitation, spaced } from './code-mail';
export { digitsOf, issueSignInCode, queueInvitationCode } from './codes';
export { deviceAlias } from './device-alias';
export {
  alterMember,
  answerInvitation,
  type Change,
  findMember,
  grantRole,
  loadMembers,
  recordTeamEvent,
  removeInvitation,
} from './memberships';
export { checkPin, forgetPin, setPin, verifyPin } from './pins';
export {
  describeSession,
  endSession,
  endSessions,
  type LiveSession,
  loadSession,
  type NewSession,
  signedInDevices,
  startSession,
} from './sessions';
export { findSetUpTaxpayer, isSetUpPending, setUp, setUpToken } from './set-up';
export { changePassword, sendCode, signIn, signInWithCode } from './sign-in';
export { createUser, dropUnusedUser, ensureUser, findUser, renameUser, replacePassword } from './users';
