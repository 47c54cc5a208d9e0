import { setMaxListeners } from 'node:events';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { LRUCache } from 'lru-cache';
import { FaultPlan, type Faults } from './faults';
import { HOST_PATHS, mount } from './http/endpoint';
import { Ledger, type ReceivedDocument } from './ledger';
import { approval, type ReceivedApproval } from './services/approval';
import { type DirectoryEntry, directory, directoryEntry } from './services/directory';
import { findSummary, trackIds, validity, verdict } from './services/look-ups';
import { fullQrPage, summaryQrPage } from './services/qr-pages';
import { reception, summary } from './services/reception';
import { seed, token } from './services/sign-in';
import { voiding } from './services/voiding';
import type { State } from './state';
import { Schemas } from './xml/schemas';

export interface SimulatorOptions {
  /** A free port by default. */
  port?: number;
  /** A folder with DGII's schemas, named `ecf-31.xsd` to `ecf-47.xsd`, `rfce-32.xsd` and `semilla.xsd`. */
  schemaDir?: string;
  now?: () => Date;
  /** Accepts notes against invoices that it never saw: for a demo whose data outlives the simulator's memory. */
  trustUnknownOriginals?: boolean;
}

export interface Simulator {
  url: string;
  /** DGII's two hosts. The environment is the next segment of the path. */
  hosts: { ecf: string; fc: string };
  /** One entry for each submission, in order of arrival. */
  received(): ReceivedDocument[];
  /** Whether an ANECF has voided this production number. */
  isVoided(rnc: string, encf: string): boolean;
  /** The commercial approvals that it took. */
  approvals(): ReceivedApproval[];
  /** Puts a receiver in the directory, in place of any with its RNC. */
  list(entry: DirectoryEntry): void;
  /** Replaces the faults in force; `{}` clears them. A list combines faults of different scopes. */
  setFaults(faults: Faults | Faults[]): void;
  close(): Promise<void>;
}

const ENDPOINTS = [
  seed,
  token,
  reception,
  verdict,
  summary,
  findSummary,
  approval,
  directory,
  directoryEntry,
  trackIds,
  voiding,
  validity,
  fullQrPage,
  summaryQrPage,
];
const MAX_UPLOAD_BYTES = 16 * 1024 * 1024;
const MAX_APPROVALS = 10_000;
const MAX_SIGN_INS = 10_000;

export async function startSimulator(options: SimulatorOptions = {}): Promise<Simulator> {
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  const state: State = {
    now: options.now ?? (() => new Date()),
    schemas: options.schemaDir === undefined ? undefined : new Schemas(options.schemaDir),
    trustUnknownOriginals: options.trustUnknownOriginals ?? false,
    ledger: new Ledger(),
    approvals: new LRUCache({ max: MAX_APPROVALS }),
    directory: new Map(),
    seeds: new LRUCache({ max: MAX_SIGN_INS }),
    tokens: new LRUCache({ max: MAX_SIGN_INS }),
    closing: closing.signal,
    faults: new FaultPlan({}),
  };

  const app = Fastify({ forceCloseConnections: true, routerOptions: { caseSensitive: false } });
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, parts: 4 } });
  for (const endpoint of ENDPOINTS) mount(app, state, endpoint);
  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 });

  return {
    url,
    hosts: simulatorHosts(url),
    received: () => state.ledger.received(),
    isVoided: (rnc, encf) => state.ledger.isVoided('ecf', rnc, encf),
    approvals: () => [...state.approvals.values()].reverse(),
    list: (entry) => void state.directory.set(entry.rnc, entry),
    setFaults(faults) {
      state.faults = new FaultPlan(faults);
    },
    async close() {
      await app.close();
      closing.abort();
      state.schemas?.dispose();
    },
  };
}

/** The two hosts of the simulator at this address. */
export function simulatorHosts(url: string): Simulator['hosts'] {
  const base = url.replace(/\/+$/, '');
  return { ecf: base + HOST_PATHS.ecf, fc: base + HOST_PATHS.fc };
}
