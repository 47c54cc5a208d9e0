export { SigningNotices, useSlipReason } from './notices';
export { SigningScreen } from './signing-screen';
export { RegisterNotices, SigningSuggestion } from './suggestion';
