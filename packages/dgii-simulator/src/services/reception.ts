import type { Answer } from '../http/answer';
import type { Call, Endpoint } from '../http/endpoint';
import { identifyByName } from '../http/upload';
import { submit } from '../judge';
import type { Submission } from '../ledger';
import type { DocumentKind } from '../rules/document';
import { outcomeOf } from './outcome';

function receiving(
  kind: DocumentKind,
  answer: (submission: Submission, call: Call) => Answer,
): Pick<Endpoint, 'method' | 'issuer' | 'handle'> {
  return {
    method: 'POST',
    issuer: ({ upload }) => identifyByName(upload.fileName).rnc,
    handle(call) {
      const mensaje = call.fault('receptionError');
      if (mensaje) return { status: 400, data: { trackId: null, error: 'Error', mensaje } };
      const submission = submit(kind, call);
      return call.fault('loseReply') ? 'drop' : answer(submission, call);
    },
  };
}

export const reception: Endpoint = {
  service: 'reception',
  host: 'ecf',
  path: 'recepcion/api/facturaselectronicas',
  ...receiving('ecf', (submission, call) => {
    const { trackId } = submission;
    if (call.fault('verdictInReception')) {
      const { estado, mensajes } = outcomeOf(submission, call);
      return { data: { trackId, estado, mensajes } };
    }
    call.state.faults.withhold(submission, call.fault);
    return { data: { trackId, error: null, mensaje: null } };
  }),
};

export const summary: Endpoint = {
  service: 'summary',
  host: 'fc',
  path: 'recepcionfc/api/recepcion/ecf',
  ...receiving('summary', (submission, call) => ({
    // DGII documents no status codes. A 400 here fails a client that reads only the body of a success.
    status: submission.status === 'Rechazado' ? 400 : 200,
    data: { ...outcomeOf(submission, call), encf: submission.encf },
  })),
};
