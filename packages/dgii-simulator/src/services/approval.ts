import Big from 'big.js';
import { parseDay, parseTimestamp } from '../dates';
import type { Call, Endpoint } from '../http/endpoint';
import { identifyByName } from '../http/upload';
import type { Environment } from '../ledger';
import { Unfit } from '../verdict';
import { parseXml } from '../xml/parse';
import { verifySignature } from '../xml/signature';

/** An ACECF that the simulator took. */
export interface ReceivedApproval {
  environment: Environment;
  rnc: string;
  encf: string;
  buyerRnc: string;
  approved: boolean;
  xml: string;
}

function demand(condition: unknown, text: string): asserts condition {
  if (!condition) throw new Unfit('content', text);
}

function take({ state, environment, upload, fault }: Call): void {
  const parsed = parseXml(upload.bytes);
  demand(parsed.root.name === 'ACECF', `Este servicio no recibe ${parsed.root.name}.`);
  verifySignature(parsed, state.now());
  state.schemas?.validate('acecf', parsed.compact);
  const detail = parsed.root.one('DetalleAprobacionComercial');
  const text = (name: string): string => detail.one(name).value;
  const [rnc, encf, buyerRnc] = [text('RNCEmisor'), text('eNCF'), text('RNCComprador')];
  const approved = text('Estado') === '1';

  demand(upload.fileName === `${buyerRnc}${encf}.xml`, `El archivo debe llamarse ${buyerRnc}${encf}.xml.`);
  demand(approved || (text('Estado') === '2' && detail.text('DetalleMotivoRechazo')), 'Un rechazo lleva su motivo.');
  demand(/^\d+\.\d\d$/.test(text('MontoTotal')), 'MontoTotal debe tener dos decimales.');
  demand(!Number.isNaN(parseDay(text('FechaEmision'))), 'FechaEmision no es una fecha.');
  demand(!Number.isNaN(parseTimestamp(text('FechaHoraAprobacionComercial'))), 'La fecha de aprobación no es válida.');
  demand(!fault('reject'), 'Rechazo simulado.');

  const key = `${environment}/${rnc}/${encf}`;
  // The certification set is about e-CF that DGII invents, and is sent again after a restart.
  if (environment !== 'certecf') {
    const original = state.ledger.find(environment, rnc, encf)?.spentBy;
    demand(original?.facts && original.status !== 'Rechazado', `El e-CF ${encf} no figura como aceptado.`);
    const { facts } = original;
    demand(facts.buyerRnc === buyerRnc, 'El comprador no es el del e-CF.');
    demand(facts.issuedOn === text('FechaEmision'), 'La fecha no es la del e-CF.');
    demand(new Big(facts.total).eq(text('MontoTotal')), 'El monto no es el del e-CF.');
    demand(!state.approvals.has(key), 'El e-CF ya tiene una aprobación comercial.');
  }
  state.approvals.set(key, { environment, rnc, encf, buyerRnc, approved, xml: upload.bytes.toString('utf8') });
}

export const approval: Endpoint = {
  service: 'approval',
  host: 'ecf',
  method: 'POST',
  path: 'aprobacioncomercial/api/aprobacioncomercial',
  issuer: ({ upload }) => identifyByName(upload.fileName).rnc,
  handle(call) {
    try {
      take(call);
    } catch (error) {
      if (!(error instanceof Unfit)) throw error;
      return { status: 400, data: { mensaje: [error.message], estado: 'Aprobación Comercial Rechazada', codigo: 2 } };
    }
    if (call.fault('loseReply')) return 'drop';
    return { data: { mensaje: [], estado: 'Aprobación Comercial Aprobada', codigo: 1 } };
  },
};
