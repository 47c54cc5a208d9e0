export { CrashScreen } from './crash-screen';
export { DeviceNotices } from './device-notices';
export { useLockTill } from './lock';
export { type Place, usePlaces } from './places';
export { ShopLayout } from './shop-layout';
