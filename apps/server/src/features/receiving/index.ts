import { listTestReceptions } from './test-receptions';

export const receivingHandlers = { commands: {}, queries: { listTestReceptions } };
