import { randomBytes } from 'node:crypto';
import { localIso } from '../dates';
import { type Answer, plainText } from '../http/answer';
import type { Call, Endpoint } from '../http/endpoint';
import { Unfit } from '../verdict';
import { parseXml } from '../xml/parse';
import { verifySignature } from '../xml/signature';

const TOKEN_LIFE_SECONDS = 3600;

export const seed: Endpoint = {
  service: 'seed',
  host: 'ecf',
  method: 'GET',
  path: 'autenticacion/api/autenticacion/semilla',
  isPublic: true,
  handle({ state, environment }) {
    const value = randomBytes(96).toString('base64');
    state.seeds.set(value, environment);
    // Indented, and with xsi ahead of xsd: a signer that skips canonicalisation fails here, as it does with DGII.
    const body = [
      '<?xml version="1.0" encoding="utf-8"?>',
      '<SemillaModel xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xmlns:xsd="http://www.w3.org/2001/XMLSchema">',
      `  <valor>${value}</valor>`,
      `  <fecha>${localIso(state.now())}0000-04:00</fecha>`,
      '</SemillaModel>',
    ].join('\r\n');
    return { status: 200, type: 'application/xml', body };
  },
};

export const token: Endpoint = {
  service: 'token',
  host: 'ecf',
  method: 'POST',
  path: 'autenticacion/api/autenticacion/validarsemilla',
  isPublic: true,
  handle(call) {
    try {
      redeemSeed(call);
    } catch (error) {
      if (!(error instanceof Unfit)) throw error;
      return plainText(400, error.message);
    }
    return grantToken(call);
  },
};

function redeemSeed({ state, environment, upload }: Call): void {
  const parsed = parseXml(upload.bytes);
  if (parsed.root.name !== 'SemillaModel') throw new Unfit('structure', 'Se espera un SemillaModel.');
  verifySignature(parsed, state.now());
  state.schemas?.validate('semilla', parsed.compact);
  const { value } = parsed.root.one('valor');
  if (state.seeds.get(value) !== environment) throw new Unfit('content', 'La semilla no existe o ya fue utilizada.');
  state.seeds.delete(value);
}

function grantToken({ state, environment, fault }: Call): Answer {
  const issuedAt = state.now();
  const expiresAt = new Date(issuedAt.getTime() + (fault('tokenLifeSeconds') ?? TOKEN_LIFE_SECONDS) * 1000);
  const value = randomBytes(32).toString('base64url');
  state.tokens.set(value, { environment, expiresAt });
  const format = (instant: Date): string =>
    instant.toISOString().replace(/(\.\d+)Z$/, fault('tokenFractions') ? '$14321Z' : 'Z');
  return { data: { token: value, expira: format(expiresAt), expedido: format(issuedAt) } };
}
