export { SigningNotices, useSlipReason } from './notices';
export { SigningScreen } from './signing-screen';
export { SigningSuggestion } from './suggestion';
