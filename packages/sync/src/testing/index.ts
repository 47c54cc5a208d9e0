export { FakeServer } from './fake-server';
export { MemoryStore } from './memory-store';
export { ANA, aProduct, BUSINESS } from './records';
