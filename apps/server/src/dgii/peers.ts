import type { LookupAddress } from 'node:dns';
import { Resolver } from 'node:dns/promises';
import { setMaxListeners } from 'node:events';
import type { LookupFunction } from 'node:net';
import { RECEIVER_PATHS } from '@pos/core';
import { type Signer, signCanonicalXml } from '@pos/dgii';
import { mayConnect, peerUrl, type Reach } from './addresses';
import { shortText } from './failure';
import { readSeed } from './foreign-xml';
import { type Message, networkReason, type Reply, sendHttp } from './http';
import { dataOf, failureOf, textOf } from './reply';

const TIMEOUT_MS = 20_000;
const MAX_REPLY_BYTES = 64 * 1024;

type Resolve = (hostname: string) => Promise<LookupAddress[]>;

/** Another taxpayer's service gave no usable answer. `unsafe`: its address may not be called. */
export class PeerFailure extends Error {
  override readonly name = 'PeerFailure';

  constructor(
    readonly kind: 'unsafe' | 'unreachable',
    message: string,
  ) {
    super(shortText(message));
  }
}

/** Not the system's look-up, whose few threads a slow name server would take from DGII's own calls. */
async function askDns(hostname: string): Promise<LookupAddress[]> {
  const resolver = new Resolver({ timeout: 3000, tries: 2 });
  const found = await resolver.resolve4(hostname).catch(() => resolver.resolve6(hostname));
  return found.map((address) => ({ address, family: address.includes(':') ? 6 : 4 }));
}

const onlyLocalhost: Resolve = async (hostname) =>
  hostname === 'localhost' ? [{ address: '127.0.0.1', family: 4 }] : [];

/** HTTP to addresses that strangers chose: bounded in time and size, with no redirects. */
export class Peers {
  private readonly closing = new AbortController();
  private readonly resolve: Resolve;
  private readonly timeoutMs: number;

  constructor(
    private readonly reach: Reach,
    options: { resolve?: Resolve; timeoutMs?: number } = {},
  ) {
    this.resolve = options.resolve ?? (reach === 'internet' ? askDns : onlyLocalhost);
    this.timeoutMs = options.timeoutMs ?? TIMEOUT_MS;
    setMaxListeners(0, this.closing.signal);
  }

  /** A seed does not say whose it is, so a peer could pass on one of DGII's to be signed: `opensDgii` is asked first. */
  async signIn(base: string, signer: Signer, opensDgii: (signedSeed: string) => Promise<boolean>): Promise<string> {
    const seedReply = await this.send(base, RECEIVER_PATHS.seed);
    const seed = readSeed(seedReply.text);
    if (!seed) throw new PeerFailure('unreachable', failureOf(seedReply).message);
    const file = { name: 'semilla.xml', xml: await signCanonicalXml(seed, signer) };
    if (await opensDgii(file.xml)) throw new PeerFailure('unsafe', `${base} asked for a seed of DGII's to be signed`);
    const reply = await this.send(base, RECEIVER_PATHS.token, { file });
    const token = textOf(dataOf(reply), 'token');
    if (!token || /[^!-~]/.test(token)) throw new PeerFailure('unreachable', failureOf(reply).message);
    return token;
  }

  async send(base: string, path: string, message: Pick<Message, 'file' | 'token'> = {}): Promise<Reply> {
    const url = peerUrl(this.reach, base, path);
    if (!url) throw new PeerFailure('unsafe', base);
    const bounds = { signal: this.closing.signal, timeoutMs: this.timeoutMs, maxReplyBytes: MAX_REPLY_BYTES };
    try {
      return await sendHttp(url, { ...message, accept: '*/*' }, { ...bounds, agent: false, lookup: this.lookup });
    } catch (error) {
      throw error instanceof PeerFailure ? error : new PeerFailure('unreachable', networkReason(error));
    }
  }

  close(): void {
    this.closing.abort();
  }

  /** The socket connects to the very addresses that were judged, so a name cannot change in between. */
  private readonly lookup: LookupFunction = (hostname, options, done) => {
    this.resolve(hostname).then(
      (found) => {
        const [first] = found;
        if (!first || !found.every(({ address }) => mayConnect(this.reach, address))) {
          done(new PeerFailure('unsafe', hostname), '');
        } else if (options.all) done(null, found);
        else done(null, first.address, first.family);
      },
      (error) => done(error, ''),
    );
  };
}
