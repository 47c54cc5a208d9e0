import type { LookupAddress } from 'node:dns';
import { Resolver } from 'node:dns/promises';
import { setMaxListeners } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { LookupFunction } from 'node:net';
import { RECEIVER_PATHS } from '@pos/core';
import { type Signer, signCanonicalXml } from '@pos/dgii';
import { mayConnect, peerUrl, type Reach } from './addresses';
import { shortText } from './failure';
import { readSeed } from './foreign-xml';
import { dataOf, failureOf, textOf } from './reply';
import { type DgiiRequest, formOf, type Reply } from './transport';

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

async function readBody(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new PeerFailure('unreachable', 'The reply is too large');
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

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

  async send(base: string, path: string, { file, token }: Pick<DgiiRequest, 'file' | 'token'> = {}): Promise<Reply> {
    const url = peerUrl(this.reach, base, path);
    if (!url) throw new PeerFailure('unsafe', base);
    const form = file && new Response(formOf(file));
    const body = form && Buffer.from(await form.arrayBuffer());
    const headers = {
      accept: '*/*',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(form && { 'content-type': form.headers.get('content-type') ?? '' }),
    };
    const options = { method: body ? 'POST' : 'GET', headers, agent: false, lookup: this.lookup };
    const request = (url.protocol === 'https:' ? https : http).request(url, {
      ...options,
      signal: this.closing.signal,
    });
    const late = new PeerFailure('unreachable', `No reply in ${this.timeoutMs / 1000} s`);
    const timer = setTimeout(() => request.destroy(late), this.timeoutMs);
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        request.on('response', resolve).on('error', reject);
        request.on('close', () => reject(new Error('The connection was closed'))).end(body);
      });
      return { status: response.statusCode ?? 0, text: await readBody(response) };
    } catch (error) {
      if (error instanceof PeerFailure) throw error;
      throw new PeerFailure('unreachable', (error instanceof Error && error.message) || 'No connection');
    } finally {
      clearTimeout(timer);
      request.destroy();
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
