import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

const BUILT_PROGRAM = resolve(import.meta.dirname, '../../../..', process.env.BUILD_DIR ?? 'dist', 'main.js');

/** The command line in a process of its own. Only `env` says where its database and DGII are. */
export function runProgram(args, env = {}, main = BUILT_PROGRAM) {
  const child = spawn(process.execPath, [...(main.endsWith('.ts') ? ['--import', 'tsx'] : []), main, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  let url: string | undefined;
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const listening = new Promise((listens) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        url ??= /Listening on (\S+)\n/.exec(output)?.[1];
        if (url) listens({ url, output });
      });
    }
  });
  return {
    ended,
    pid: child.pid,
    output: () => output,
    /** Resolves with the address once `serve` listens; rejects if the process ends first. */
    started: () => Promise.race([listening, ended.then(() => Promise.reject(new Error(output)))]),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
