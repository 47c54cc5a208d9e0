export {
  type Block,
  endRegisters,
  isOpen,
  openBlocksOf,
  type Register,
  revokeRegistersOf,
  setAsideBlocks,
} from './blocks';
export { asSignedOnDevice, keepDeviceEcf, noteSlip } from './device-ecf';
export { findLeased, sealLease } from './leases';
