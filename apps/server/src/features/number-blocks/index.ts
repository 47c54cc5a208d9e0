export {
  type Block,
  endRegisters,
  lastUnleased,
  openBlocksOf,
  type Register,
  revokeRegistersOf,
  setAsideBlocks,
  spendLeased,
} from './blocks';
export { asSignedOnDevice, keepDeviceEcf, noteSlip } from './device-ecf';
export { findLeased, sealLease } from './leases';
