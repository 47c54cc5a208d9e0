export { type Api, type ApiOptions, type CallOptions, createApi, Unreachable } from './api';
export { stockKey } from './cache';
export { sellingWarehouseId, stockOf } from './drafts';
export { unsentOnDevice, type WaitingQueue } from './history';
export {
  type Clock,
  type Fetch,
  type FetchReply,
  type OpenSocket,
  type SocketListener,
  type Store,
  StoreFailed,
  type StoreRecords,
  systemClock,
  type TabNotifier,
} from './ports';
export { type Replica, readReplica } from './replica';
export { findByBarcode, findByCode, type SearchOptions, searchCustomers, searchProducts } from './search';
export { type Outcome, openShop, type SaleInput, type Shop, type ShopOptions } from './shop';
export type { Enrolment } from './signing/enrolment';
export type { Signing, SigningStatus } from './signing/register';
export type { SigningObstacle } from './signing/sign-sale';
export type { KeyVault, SigningKey } from './signing/vault';
export type { InterruptedSale, ShopSnapshot, ShopStatus, TroubledCommand } from './snapshot';
export type { Table } from './table';
