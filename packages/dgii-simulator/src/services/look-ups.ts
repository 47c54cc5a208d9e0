import { formatTimestamp } from '../dates';
import type { Json } from '../http/answer';
import type { Call, Endpoint } from '../http/endpoint';
import type { Submission } from '../ledger';
import { lookUp } from './outcome';

const receptionTime = (found: Submission | undefined): string | null =>
  found ? formatTimestamp(found.receivedAt) : null;

export const verdict: Endpoint = {
  service: 'verdict',
  host: 'ecf',
  method: 'GET',
  path: 'consultaresultado/api/consultas/estado',
  issuer: ({ state, environment, query }) => state.ledger.findByTrackId(environment, query('trackid'))?.rnc,
  handle(call) {
    const trackId = call.query('trackid');
    const { outcome, found } = lookUp(call.state.ledger.findByTrackId(call.environment, trackId), call);
    const identity = { rnc: found?.rnc ?? null, eNCF: found?.encf ?? null };
    return { data: { trackId, ...outcome, ...identity, fechaRecepcion: receptionTime(found) } };
  },
};

export const findSummary: Endpoint = {
  service: 'findSummary',
  host: 'fc',
  method: 'GET',
  path: 'consultarfce/api/consultas/consulta',
  issuer: ({ query }) => query('rnc_emisor'),
  handle(call) {
    const { state, environment, query } = call;
    const [rnc, encf] = [query('rnc_emisor'), query('encf')];
    const submission = state.ledger.standing(
      environment,
      rnc,
      encf,
      ({ kind, securityCode }) => kind === 'summary' && securityCode === query('cod_seguridad_ecf'),
    );
    return { data: { rnc, encf, ...lookUp(submission, call).outcome } };
  },
};

export const trackIds: Endpoint = {
  service: 'trackIds',
  host: 'ecf',
  method: 'GET',
  path: 'consultatrackids/api/trackids/consulta',
  absentFrom: 'certecf',
  issuer: ({ query }) => query('rncemisor'),
  handle(call) {
    const { state, environment, query, fault } = call;
    const number = [environment, query('rncemisor'), query('encf')] as const;
    const isTracked = ({ kind }: Submission): boolean => kind === 'ecf';
    const shape = fault('trackIdsAs');
    if (shape === 'object') return { data: trackEntry(state.ledger.standing(...number, isTracked), call) };

    const entries = (state.ledger.find(...number)?.submissions ?? [])
      .filter(isTracked)
      .map((submission) => trackEntry(submission, call))
      .filter(({ trackId }) => trackId !== null);
    return { data: entries.length > 0 || shape === 'list' ? entries : trackEntry(undefined, call) };
  },
};

function trackEntry(submission: Submission | undefined, call: Call): Record<string, Json> {
  const { outcome, found } = lookUp(submission, call);
  return { trackId: found?.trackId ?? null, estado: outcome.estado, fechaRecepcion: receptionTime(found) };
}

export const validity: Endpoint = {
  service: 'validity',
  host: 'ecf',
  method: 'GET',
  path: 'consultaestado/api/consultas/estado',
  absentFrom: 'certecf',
  issuer: ({ query }) => query('rncemisor'),
  handle(call) {
    const { state, environment, query } = call;
    const agrees = (name: string, value: string | undefined): boolean => ['', value].includes(query(name));
    const submission = state.ledger.standing(
      environment,
      query('rncemisor'),
      query('ncfelectronico'),
      ({ facts, securityCode }) => agrees('rnccomprador', facts?.buyerRnc) && agrees('codigoseguridad', securityCode),
    );
    const { outcome, found } = lookUp(submission, call);
    const facts = found?.facts;
    return {
      data: {
        codigo: outcome.codigo,
        estado: outcome.estado,
        rncEmisor: query('rncemisor'),
        ncfElectronico: query('ncfelectronico'),
        montoTotal: facts ? Number(facts.total) : null,
        totalITBIS: facts ? Number(facts.itbis ?? 0) : null,
        fechaEmision: facts?.issuedOn ?? null,
        fechaFirma: facts?.signedAt ?? null,
        rncComprador: facts?.buyerRnc ?? null,
        codigoSeguridad: found?.securityCode ?? null,
        idExtranjero: facts?.foreignId ?? null,
      },
    };
  },
};
