export { chooseServer, useServerUrl } from './choose-server';
export { type ApiForm, completed, fieldError, useApiForm, useTask } from './forms';
export { backOffice, guarded, NotFound, Pending, useSaveNotice } from './guards';
export { useLogo } from './logo';
export { deviceStore, openShopOnDevice, readShopAhead } from './open-shop';
export { checkPinOffline, knowsPin, rememberPin } from './pins';
export { useCall, usePagedQuery, useQuery } from './queries';
export { useFirstRows, useSearch, useSettled } from './search';
export { type AddressProblem, readServerAddress } from './server-address';
export {
  api,
  callAccount,
  chooseBusiness,
  leaveBusiness,
  refreshSession,
  sendCode,
  setUp,
  signIn,
  signInWithCode,
  signOut,
  useSessionStore,
} from './session';
export {
  useBusiness,
  useCan,
  useIsOnline,
  useOwnerKey,
  useShop,
  useShopState,
  useWorkplace,
  type Workplace,
  WorkplaceContext,
} from './shop';
export { lockKey, ownerKey, readLock, readStored, tryToStore } from './stored';
