import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROLES } from '@pos/core';
import { simulatorHosts, startSimulator } from '@pos/dgii-simulator';
import { DEMO_PASSWORD, DEMO_PIN } from '../features/demo';
import { type DgiiTarget, startServer } from '../server';
import { deliveryOptions, logError, storeOptions } from './settings';

export interface ServeOptions {
  demo?: boolean;
  port: number;
  host: string;
  data?: string;
}

/** The build puts the web app beside this program. */
const WEB_ROOT = join(import.meta.dirname, 'web');

export async function serve(options: ServeOptions): Promise<void> {
  const store = storeOptions(options);
  console.log(store.databaseUrl ? 'Opening the PostgreSQL database…' : `Opening the data in ${store.dataDir}…`);
  const simulator = options.demo ? await startSimulator({ trustUnknownOriginals: true }) : undefined;
  const simulatorUrl = process.env.POS_DGII_SIMULATOR_URL;
  let target: DgiiTarget = 'dgii';
  if (simulator) target = { simulator: simulator.hosts, demo: true };
  else if (simulatorUrl) target = { simulator: simulatorHosts(simulatorUrl) };

  const webRoot = existsSync(WEB_ROOT) ? WEB_ROOT : undefined;
  const server = await startServer({
    ...store,
    ...deliveryOptions(),
    host: options.host,
    port: options.port,
    target,
    webRoot,
    logError,
  });
  const stop = async (): Promise<void> => {
    await server.close();
    await simulator?.close();
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);

  const notes = [
    target !== 'dgii' && 'DGII is simulated: every receipt is marked SIN VALOR FISCAL.',
    options.demo && `Sign in as ${ROLES.map((role) => `${role}@demo.test`).join(', ')}`,
    options.demo && `Password: ${DEMO_PASSWORD}   PIN: ${DEMO_PIN}`,
    server.setUpUrl && `Make the first account with this one-time link: ${server.setUpUrl}`,
    `Listening on ${server.url}`,
  ];
  console.log(notes.filter(Boolean).join('\n'));
}
