export type { Faults, ForcedMessage, Service } from './faults';
export type { Environment, ReceivedDocument } from './ledger';
export { type Simulator, type SimulatorOptions, simulatorHosts, startSimulator } from './simulator';
export { createTestCertificate, type TestCertificateOptions } from './test-certificate';
export type { Message, Status } from './verdict';
