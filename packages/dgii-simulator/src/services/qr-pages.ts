import Big from 'big.js';
import { htmlPage } from '../http/answer';
import type { Call, Endpoint } from '../http/endpoint';
import type { Submission } from '../ledger';
import type { DocumentKind, Facts } from '../rules/document';

/** For each parameter of a QR link, the spellings that match the document. */
type Expected = Record<string, string[]>;

function qrPage(kind: DocumentKind, expect: (facts: Facts) => Expected): Omit<Endpoint, 'host' | 'path'> {
  return {
    service: 'qr',
    method: 'GET',
    isPublic: true,
    issuer: ({ query }) => query('rncemisor'),
    handle(call) {
      const submission = findSubmission(kind, call);
      const expected: Expected = submission?.facts
        ? { ...expect(submission.facts), codigoseguridad: [submission.securityCode] }
        : { encf: [] };
      const mismatches = Object.keys(expected).filter((name) => !expected[name]?.includes(call.query(name)));
      const matches = mismatches.length === 0;
      const estado = submission && matches ? submission.status : 'No encontrado';
      const status = matches ? 200 : 404;
      if (call.acceptsJson) return { status, data: { matches, estado, mismatches } };
      const detail = matches ? `e-NCF ${call.query('encf')}` : `No coincide: ${mismatches.join(', ')}`;
      return htmlPage(status, estado, [detail, 'Simulador de la DGII. SIN VALOR FISCAL.']);
    },
  };
}

function findSubmission(kind: DocumentKind, call: Call): Submission | undefined {
  const { state, environment, environmentText, query } = call;
  // Production QR links are reported to fail unless the environment is in lower case.
  if (environment === 'ecf' && environmentText !== environment) return undefined;
  return state.ledger.standing(environment, query('rncemisor'), query('encf'), (found) => found.kind === kind);
}

export const fullQrPage: Endpoint = {
  host: 'ecf',
  path: 'consultatimbre',
  ...qrPage('ecf', (facts) => ({
    rnccomprador: [facts.buyerRnc ?? ''],
    fechaemision: [facts.issuedOn],
    montototal: [facts.total],
    fechafirma: [facts.signedAt ?? ''],
  })),
};

export const summaryQrPage: Endpoint = {
  host: 'fc',
  path: 'consultatimbrefc',
  // The link copies the full invoice, which may write 10.5 where its summary must write 10.50.
  ...qrPage('summary', ({ total }) => ({ montototal: [total, new Big(total).toFixed(), new Big(total).toFixed(2)] })),
};
