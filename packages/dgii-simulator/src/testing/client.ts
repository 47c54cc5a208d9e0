import { onTestFinished } from 'vitest';
import { startSimulator } from '../index';
import { sign } from './signer';

export const NOW = new Date('2027-03-10T16:00:00Z');
export const PATHS = {
  seed: 'autenticacion/api/autenticacion/semilla',
  token: 'autenticacion/api/autenticacion/validarsemilla',
  reception: 'recepcion/api/facturaselectronicas',
  summary: 'recepcionfc/api/recepcion/ecf',
};

export const field = (xml, name) => new RegExp(`<${name}>([^<]*)`).exec(xml)?.[1];
export const compact = (xml) => xml.replace(/>\s+</g, '><');

export function form(xml, { part = 'xml', type = 'text/xml', fileName = '' } = {}) {
  const body = new FormData();
  body.append(part, new Blob([xml], { type }), fileName || `${field(xml, 'RNCEmisor')}${field(xml, 'eNCF')}.xml`);
  return body;
}

/** Starts a simulator for one test and signs in to it. */
export async function connect({ environment = 'ecf', ...options } = {}) {
  const simulator = await startSimulator({ now: () => NOW, ...options });
  onTestFinished(() => simulator.close());
  const headers = { accept: 'application/json', authorization: '' };
  const call = (host, path, init = {}) =>
    fetch(`${simulator.hosts[host]}/${environment}/${path}`, { headers, ...init });
  const post = (host, path, body) => call(host, path, { method: 'POST', body });
  const ask = async (host, path, query) => (await call(host, `${path}?${new URLSearchParams(query)}`)).json();

  const dgii = {
    simulator,
    headers,
    call,
    post,
    ask,
    seed: async () => (await call('ecf', PATHS.seed)).text(),
    redeem: (signedSeed) => post('ecf', PATHS.token, form(signedSeed)),
    async signIn() {
      const grant = await (await dgii.redeem(sign(compact(await dgii.seed())))).json();
      headers.authorization = `Bearer ${grant.token}`;
      return grant;
    },
    send: (xml, upload = {}) =>
      xml.includes('<RFCE>')
        ? post('fc', PATHS.summary, form(xml, upload))
        : post('ecf', PATHS.reception, form(xml, upload)),
    verdict: (trackid) => ask('ecf', 'consultaresultado/api/consultas/estado', { trackid }),
    trackIds: (rncemisor, encf) => ask('ecf', 'consultatrackids/api/trackids/consulta', { rncemisor, encf }),
    /** Sends a signed document and returns DGII's verdict on it. */
    async submit(xml, upload = {}) {
      const reply = await (await dgii.send(xml, upload)).json();
      return reply.trackId ? dgii.verdict(reply.trackId) : reply;
    },
    issue: (unsigned) => dgii.submit(sign(unsigned)),
  };
  await dgii.signIn();
  return dgii;
}

export const codes = ({ mensajes }) => mensajes.map(({ codigo }) => codigo);
