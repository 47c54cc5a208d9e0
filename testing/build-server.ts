import { runNode } from '../scripts/run.mjs';

/** Tests that run the command line run its build, which starts several times sooner than its source. */
export const setup = (): void => runNode('scripts/build.mjs', ['--server-only']);
