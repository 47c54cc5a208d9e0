export { AccountScreen } from './account-screen';
export { BusinessPickerScreen } from './business-picker-screen';
export { Entrance } from './entrance';
export { ServerScreen } from './server-screen';
export { SetUpScreen } from './set-up-screen';
export { SignInScreen } from './sign-in-screen';
export { SignOutButton } from './sign-out-button';
