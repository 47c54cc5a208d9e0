import type { Answer } from '../http/answer';
import type { Call, Endpoint } from '../http/endpoint';
import { Unfit } from '../verdict';
import type { XmlElement } from '../xml/element';
import { parseXml } from '../xml/parse';
import { verifySignature } from '../xml/signature';

const DONE = 'Las secuencias fueron anuladas correctamente.';

type Span = [first: string, last: string];

function spansOf(line: XmlElement, index: number): Span[] {
  if (Number(line.one('NoLinea').value) !== index + 1) {
    throw new Unfit('structure', 'El campo NoLinea no es válido, no cumple orden secuencial.');
  }
  const ofType = new RegExp(`^E${Number(line.one('TipoeCF').value)}\\d{10}$`);
  const spans = line.all('TablaRangoSecuenciasAnuladaseNCF/Secuencias').map((element): Span => {
    const [first, last] = [element.one('SecuenciaeNCFDesde').value, element.one('SecuenciaeNCFHasta').value];
    if (!ofType.test(first) || !ofType.test(last)) throw new Unfit('structure', 'El tipo de comprobante no es válido.');
    if (first > last) throw new Unfit('structure', `${first} es mayor que ${last}.`);
    return [first, last];
  });
  checkCount(line, spans);
  return spans;
}

function checkCount(holder: XmlElement, spans: Span[]): void {
  const count = spans.reduce((sum, [first, last]) => sum + Number(last.slice(3)) - Number(first.slice(3)) + 1, 0);
  if (count === 0 || Number(holder.one('CantidadeNCFAnulados').value) !== count) {
    throw new Unfit('structure', 'CantidadeNCFAnulados no coincide con las secuencias.');
  }
}

function voidNumbers({ state, environment, upload, fault }: Call): Answer {
  const parsed = parseXml(upload.bytes);
  const { root } = parsed;
  if (root.name !== 'ANECF') throw new Unfit('wrongService', `Este servicio no recibe ${root.name}.`);
  verifySignature(parsed, state.now());
  state.schemas?.validate('anecf', parsed.compact);
  const rnc = root.one('Encabezado/RncEmisor').value;
  const spans = root.all('DetalleAnulacion/Anulacion').flatMap(spansOf);
  checkCount(root.one('Encabezado'), spans);
  if (fault('reject')) throw new Unfit('forced', 'La firma del documento no es válida.');

  const failed = spans.filter(([first, last]) => !state.ledger.voidSpan(environment, rnc, first, last));
  if (failed.length === 0) return { data: { rnc, codigo: '15', nombre: 'Satisfactorio', mensajes: [DONE] } };
  const detail = `No fue posible anular las siguientes secuencias: ${failed.map((span) => span.join(' - ')).join(', ')}`;
  if (failed.length === spans.length) throw new Unfit('numberUsed', detail);
  const mensajes = [`${DONE} Con excepción de las secuencias del detalle.`, detail];
  return { data: { rnc, codigo: '15', nombre: 'Satisfactorio', mensajes } };
}

export const voiding: Endpoint = {
  service: 'voiding',
  host: 'ecf',
  method: 'POST',
  path: 'anulacionrangos/api/operaciones/anularrango',
  absentFrom: 'certecf',
  issuer: ({ upload }) => /<RncEmisor>(\d+)</.exec(upload.bytes.toString())?.[1],
  handle(call) {
    let answer: Answer;
    try {
      answer = voidNumbers(call);
    } catch (error) {
      if (!(error instanceof Unfit)) throw error;
      answer = { status: 400, data: { rnc: null, codigo: '2', nombre: 'Error', mensajes: [error.message] } };
    }
    return call.fault('loseReply') ? 'drop' : answer;
  },
};
