import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Runs the module `name`, which lies beside the caller's both in the source and in the build. */
export function startWorker(name: string, callerUrl: string, options: WorkerOptions): Worker {
  if (!callerUrl.endsWith('.ts')) return new Worker(new URL(`./${name}.js`, callerUrl), options);
  // Run from source, as in tests: a worker does not inherit the TypeScript loader.
  const source = JSON.stringify(new URL(`./${name}.ts`, callerUrl).href);
  const boot = `import('tsx/esm/api').then((tsx) => { tsx.register(); return import(${source}); })`;
  return new Worker(boot, { ...options, eval: true, execArgv: [] });
}
