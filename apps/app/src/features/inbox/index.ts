export { InboxScreen } from './inbox-screen';
export { ReceivedScreen } from './received-screen';
