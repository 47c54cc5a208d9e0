import type { DgiiEnvironment } from '@pos/core';
import { type DgiiHosts, serviceUrl } from '@pos/dgii';
import { type DgiiAnswer, readReception, readTrackIds, readValidity, readVerdict } from './answer';
import type { Message, Reply } from './http';
import { failureOf } from './reply';
import { type DgiiIssuer, Sessions } from './sessions';
import { Transport } from './transport';

const DEFAULT_TIMEOUT_MS = 30_000;

interface SignedDocument {
  encf: string;
  xml: string;
}

interface Call {
  host: keyof DgiiHosts;
  path: string;
  query?: Record<string, string | null>;
  file?: Message['file'];
}

const fileOf = ({ rnc }: DgiiIssuer, { encf, xml }: SignedDocument): Message['file'] => ({
  name: `${rnc}${encf}.xml`,
  xml,
});

/**
 * DGII's web services. A method gives DGII's answer or throws `DgiiFailure`. Sending is not idempotent, so a
 * request is repeated only when DGII refused its token.
 */
export class DgiiClient {
  private readonly transport: Transport;
  private readonly sessions: Sessions;

  constructor(
    private readonly hosts: DgiiHosts,
    { timeoutMs = DEFAULT_TIMEOUT_MS, now = () => new Date() }: { timeoutMs?: number; now?: () => Date } = {},
  ) {
    this.transport = new Transport(timeoutMs);
    this.sessions = new Sessions(this.transport, hosts.ecf, now);
  }

  /** Proves that DGII takes this certificate now, so it never answers from the cache. */
  async signIn(issuer: DgiiIssuer): Promise<void> {
    await this.sessions.renew(issuer);
  }

  /** Whether whoever holds this signed seed could sign in to DGII as the issuer. */
  takesSeed({ environment }: DgiiIssuer, signedSeed: string): Promise<boolean> {
    return this.sessions.takesSeed(environment, signedSeed);
  }

  /** For a key that is elsewhere: this seed, once signed there, goes to `signInWith`. */
  getSeed(environment: DgiiEnvironment): Promise<string> {
    return this.sessions.seed(environment);
  }

  /** Proves that DGII takes the certificate that signed the seed. The token is not kept. */
  async signInWith(environment: DgiiEnvironment, signedSeed: string): Promise<void> {
    await this.sessions.signInWith(environment, signedSeed);
  }

  async sendEcf(issuer: DgiiIssuer, document: SignedDocument): Promise<DgiiAnswer> {
    const path = 'recepcion/api/facturaselectronicas';
    return readReception(await this.call(issuer, { host: 'ecf', path, file: fileOf(issuer, document) }));
  }

  async sendSummary(issuer: DgiiIssuer, summary: SignedDocument): Promise<DgiiAnswer> {
    const path = 'recepcionfc/api/recepcion/ecf';
    return readVerdict(await this.call(issuer, { host: 'fc', path, file: fileOf(issuer, summary) }));
  }

  async getVerdict(issuer: DgiiIssuer, trackId: string): Promise<DgiiAnswer> {
    const path = 'consultaresultado/api/consultas/estado';
    return { ...readVerdict(await this.call(issuer, { host: 'ecf', path, query: { trackid: trackId } })), trackId };
  }

  async findSummary(
    issuer: DgiiIssuer,
    { encf, securityCode }: { encf: string; securityCode: string },
  ): Promise<DgiiAnswer> {
    const query = { RNC_Emisor: issuer.rnc, ENCF: encf, Cod_Seguridad_eCF: securityCode };
    return readVerdict(await this.call(issuer, { host: 'fc', path: 'consultarfce/api/Consultas/Consulta', query }));
  }

  /** One for each time that this number was received. DGII does not offer this in `certecf`. */
  async findTrackIds(issuer: DgiiIssuer, encf: string): Promise<string[]> {
    const path = 'consultatrackids/api/trackids/consulta';
    return readTrackIds(await this.call(issuer, { host: 'ecf', path, query: { rncemisor: issuer.rnc, encf } }));
  }

  /** The verdict on DGII's copy of a number; `not_found` if that is another document. Not offered in `certecf`. */
  async isOurs(
    issuer: DgiiIssuer,
    { encf, securityCode, buyerTaxId }: { encf: string; securityCode: string; buyerTaxId: string | null },
  ): Promise<DgiiAnswer> {
    const path = 'consultaestado/api/consultas/estado';
    const query = {
      rncemisor: issuer.rnc,
      ncfelectronico: encf,
      rnccomprador: buyerTaxId,
      codigoseguridad: securityCode,
    };
    return readValidity(await this.call(issuer, { host: 'ecf', path, query }), securityCode);
  }

  /** Requests in flight, and any made later, fail as `unreachable`. */
  close(): void {
    this.transport.close();
  }

  /** For the services that have a file of their own. */
  async call(issuer: DgiiIssuer, { host, path, query, file }: Call): Promise<Reply> {
    const url = serviceUrl(this.hosts[host], issuer.environment, path, query);
    const token = await this.sessions.token(issuer);
    const reply = await this.transport.send({ url, file, token });
    if (reply.status !== 401) return reply;
    const retried = await this.transport.send({ url, file, token: await this.sessions.token(issuer, token) });
    if (retried.status === 401) throw failureOf(retried, 'sign_in_refused');
    return retried;
  }
}
