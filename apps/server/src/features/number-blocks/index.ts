export {
  type Block,
  endRegisters,
  lastUnleased,
  openBlocksOf,
  type Register,
  setAsideBlocks,
  spendLeased,
} from './blocks';
export { keepDeviceEcf, noteSlip } from './device-ecf';
export { findLeased, sealLease } from './leases';
export { activeRegistersOf, revokeRegisters, revokeRegistersOf } from './revoking';
