import type { DgiiEnvironment } from '@pos/core';
import { type Signer, serviceUrl, signCanonicalXml } from '@pos/dgii';
import { readSeed } from './foreign-xml';
import type { Reply } from './http';
import { dataOf, failureOf, textOf } from './reply';
import type { Transport } from './transport';

/** A token is renewed this long before it expires. */
const RENEWAL_MARGIN_MS = 60_000;
const REFUSALS = [400, 401, 403];
const PATH = 'autenticacion/api/autenticacion';

export interface DgiiIssuer<Key extends Signer = Signer> {
  /** Tells one business's tokens from another's. */
  key: string;
  rnc: string;
  environment: DgiiEnvironment;
  signer: Key;
}

interface Session {
  token: string;
  expiresAtMs: number;
}

/** With the certificate, so that a new one never rides on the old one's token. */
const keyOf = ({ key, environment, signer }: DgiiIssuer): string => `${environment} ${signer.certificate} ${key}`;

/** DGII's tokens. Callers that need the same one share a single sign-in. */
export class Sessions {
  private readonly sessions = new Map<string, Session>();
  private readonly signIns = new Map<string, Promise<string>>();

  constructor(
    private readonly transport: Transport,
    private readonly host: string,
    private readonly now: () => Date,
  ) {}

  /** A live token other than the one that DGII has just refused, if any. */
  async token(issuer: DgiiIssuer, refused?: string): Promise<string> {
    const session = this.sessions.get(keyOf(issuer));
    const isLive = session && this.now().getTime() < session.expiresAtMs - RENEWAL_MARGIN_MS;
    return isLive && session.token !== refused ? session.token : this.renew(issuer);
  }

  renew(issuer: DgiiIssuer): Promise<string> {
    const key = keyOf(issuer);
    const underWay = this.signIns.get(key);
    if (underWay) return underWay;
    this.sessions.delete(key);
    const signIn = this.signIn(issuer)
      .then((session) => {
        this.sessions.set(key, session);
        return session.token;
      })
      .finally(() => this.signIns.delete(key));
    this.signIns.set(key, signIn);
    return signIn;
  }

  /** Whether DGII gives a token for this signed seed. With no clear answer it throws. */
  async takesSeed(environment: DgiiEnvironment, xml: string): Promise<boolean> {
    const reply = await this.redeem(environment, xml);
    if (textOf(dataOf(reply), 'token')) return true;
    if (REFUSALS.includes(reply.status)) return false;
    throw failureOf(reply);
  }

  private redeem(environment: DgiiEnvironment, xml: string): Promise<Reply> {
    const url = serviceUrl(this.host, environment, `${PATH}/validarsemilla`);
    return this.transport.send({ url, file: { name: 'semilla.xml', xml } });
  }

  /** In canonical form. */
  async seed(environment: DgiiEnvironment): Promise<string> {
    const url = serviceUrl(this.host, environment, `${PATH}/semilla`);
    const reply = await this.transport.send({ url, accept: '*/*' });
    const seed = readSeed(reply.text);
    if (!seed) throw failureOf(reply);
    return seed;
  }

  private async signIn({ environment, signer }: DgiiIssuer): Promise<Session> {
    return this.signInWith(environment, await signCanonicalXml(await this.seed(environment), signer));
  }

  async signInWith(environment: DgiiEnvironment, signedSeed: string): Promise<Session> {
    const reply = await this.redeem(environment, signedSeed);
    const data = dataOf(reply);
    const token = textOf(data, 'token');
    if (!token || /[^!-~]/.test(token)) {
      throw failureOf(reply, REFUSALS.includes(reply.status) ? 'sign_in_refused' : 'unexpected');
    }
    return { token, expiresAtMs: Date.parse(textOf(data, 'expira') ?? '') };
  }
}
