import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { Server as TlsServer } from 'node:tls';
import { DGII_HOSTS, type DgiiHosts } from '@pos/dgii';
import { type BackupSettings, DEFAULT_DAILY_KEPT, startBackupKeeper } from './backup/keeper';
import { openChangeFeed } from './db/change-feed';
import { scheduleMaintenance } from './db/maintenance';
import { DgiiClient } from './dgii';
import { isSetUpPending, setUpToken } from './features/accounts';
import { startTestRunner } from './features/certification';
import { createOutbox, type Outbox } from './features/delivery';
import { prepareDemo } from './features/demo';
import { folderMailer, smtpMailer, startPostman } from './features/mail';
import { type Courier, createCourier } from './features/receiving';
import { type AppOptions, createApp, type TlsIdentity } from './http/app';
import { closerOf } from './http/closing';
import type { Services } from './services';
import { checkKey, claimKind, loadInstallation } from './store/installation';
import { OperatorError } from './store/operator-error';
import { openStore, type StoreOptions } from './store/store';

/** There is no default, so that nothing reaches DGII by omission. */
export type DgiiTarget = 'dgii' | { simulator: DgiiHosts; demo?: boolean };

export interface ServerOptions extends StoreOptions, AppOptions {
  host: string;
  port: number;
  target: DgiiTarget;
  publicUrl?: string | undefined;
  /** Without it, messages are saved in the data folder's `outbox`. */
  smtp?: { url: string; from: string } | undefined;
  /** The embedded database's daily backups. */
  backups?: BackupSettings | undefined;
  now?: (() => Date) | undefined;
  /** Leaves sending to calls of `outbox.flush()` and `courier.flush()`. */
  manualOutbox?: boolean | undefined;
  /** Starts no work of its own, mail included, so that only requests change the data. */
  idle?: boolean | undefined;
  logError(error: unknown, during: string): void;
}

export interface RunningServer {
  url: string;
  /** Until the first account exists. */
  setUpUrl: string | null;
  services: Services;
  outbox: Outbox;
  courier: Courier;
  routes: string[];
  /** Presents this certificate to new connections. */
  renewTls(identity: TlsIdentity): void;
  close(): Promise<void>;
}

function urlOf({ address, port }: AddressInfo, isSecure: boolean): string {
  const host =
    address === '0.0.0.0' || address === '::' ? 'localhost' : address.includes(':') ? `[${address}]` : address;
  return `${isSecure ? 'https' : 'http'}://${host}:${port}`;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { target, logError, now = () => new Date() } = options;
  const store = await openStore(options, (error) => logError(error, 'a database connection'));
  const closers: (() => unknown)[] = [store.close];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  try {
    const { db, key } = store;
    const kind = target === 'dgii' ? 'live' : target.demo ? 'demo' : 'simulated';
    const installation = await db.transaction(async (tx) => {
      const stored = await loadInstallation(tx, kind, key);
      await claimKind(tx, stored.kind, kind);
      checkKey(stored, key);
      return stored;
    });
    const dgiiHosts = target === 'dgii' ? DGII_HOSTS : target.simulator;
    const dgii = new DgiiClient(dgiiHosts, { now });
    const { smtp, dataDir } = options;
    const mailer = smtp && kind !== 'demo' ? smtpMailer(smtp.url, smtp.from) : folderMailer(join(dataDir, 'outbox'));
    const services: Services = {
      db,
      key,
      now,
      dgii,
      dgiiHosts,
      mailer,
      simulated: kind !== 'live',
      publicUrl: options.publicUrl ?? null,
      historyId: installation.history_id,
      restoreId: installation.restored_at ? installation.history_id : undefined,
      proofKey: installation.proof_key,
      dailyBackupsKept: (store.embedded && (options.backups?.kept ?? DEFAULT_DAILY_KEPT)) || null,
      logError,
    };
    const outbox = createOutbox(services, { soleProcess: store.embedded });
    const courier = createCourier(services);
    // The outbox stops first, which cuts off the calls to DGII that the courier waits for.
    closers.push(courier.stop, outbox.stop);
    if (kind === 'demo' && !installation.demo_ready) {
      await prepareDemo(services);
      await outbox.flush();
    }
    if (store.embedded) closers.push(scheduleMaintenance(db, (error) => logError(error, 'database maintenance')));
    if (store.embedded && !options.idle) {
      const onError = (error: unknown): void => logError(error, 'a backup');
      closers.push(startBackupKeeper(db, { ...options.backups, dataDir: options.dataDir, now, onError }).stop);
    }

    const feed = await openChangeFeed(db.engine);
    const { app, routes } = await createApp(services, feed, options);
    closers.push(closerOf(app));
    await app.listen({ host: options.host, port: options.port }).catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot listen on ${options.host}:${options.port} (${error.code}). Choose another --port or --host.`,
      );
    });
    if (!options.idle) {
      if (!options.manualOutbox) for (const sender of [outbox, courier]) sender.start(feed);
      closers.push(startPostman(services, mailer, feed));
      closers.push(await startTestRunner(services, feed, { soleProcess: store.embedded }));
    }

    const url = urlOf(app.server.address() as AddressInfo, options.tls !== undefined);
    const setUpUrl = (await db.transaction(isSetUpPending))
      ? `${options.publicUrl ?? url}/setup?token=${setUpToken(services)}`
      : null;
    const renewTls = (identity: TlsIdentity): void => {
      if (app.server instanceof TlsServer) app.server.setSecureContext(identity);
    };
    return { url, setUpUrl, renewTls, services, outbox, courier, routes, close };
  } catch (error) {
    await close();
    throw error;
  }
}
