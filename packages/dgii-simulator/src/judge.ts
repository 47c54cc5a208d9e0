import { randomUUID } from 'node:crypto';
import type { ForcedMessage } from './faults';
import type { Call } from './http/endpoint';
import { identifyByName } from './http/upload';
import type { NumberRecord, Submission } from './ledger';
import { checkAdmission } from './rules/admission';
import { type DocumentKind, type FiscalDocument, readDocument } from './rules/document';
import { checkFormats } from './rules/formats';
import { checkHeader } from './rules/header';
import { checkLines } from './rules/lines';
import { checkReference, MODIFIED_NUMBER } from './rules/reference';
import { checkSums } from './rules/sums';
import { checkTolerance } from './rules/tolerance';
import { MESSAGE_CODES, type Message, message, Unfit, type Verdict } from './verdict';
import { parseXml } from './xml/parse';
import { securityCodeOf, verifySignature } from './xml/signature';

const MAX_MESSAGES = 20;
const ROOT_NAMES: Record<DocumentKind, string> = { ecf: 'ECF', summary: 'RFCE' };

/** Judges and records an upload in one synchronous step, so that two copies of a number cannot both pass. */
export function submit(kind: DocumentKind, call: Call): Submission {
  const { state, environment, upload } = call;
  const xml = upload.bytes.toString('utf8');
  const known: Omit<Submission, keyof Verdict> = {
    ...identifyByName(upload.fileName),
    environment,
    kind,
    securityCode: '',
    trackId: kind === 'ecf' ? randomUUID() : null,
    receivedAt: state.now(),
    facts: undefined,
  };

  let verdict: Verdict;
  try {
    const parsed = parseXml(upload.bytes);
    const { root, signature, compact } = parsed;
    known.rnc = root.text('Encabezado/Emisor/RNCEmisor') ?? known.rnc;
    known.encf = root.text('Encabezado/IdDoc/eNCF') ?? known.encf;
    known.securityCode = root.text('Encabezado/CodigoSeguridadeCF') ?? securityCodeOf(signature);
    if (root.name !== ROOT_NAMES[kind]) throw new Unfit('wrongService', `Este servicio no recibe ${root.name}.`);

    checkFormats(root, xml);
    const document = readDocument(kind, root);
    known.facts = document.facts;
    verifySignature(parsed, known.receivedAt);
    state.schemas?.validate(`${root.name.toLowerCase()}-${document.facts.type}`, compact);
    checkAdmission(document, environment, upload.fileName);
    verdict = judgeContent(document, call);
  } catch (error) {
    if (!(error instanceof Unfit)) throw error;
    const wasSpent = state.ledger.find(environment, known.rnc, known.encf)?.spentBy !== undefined;
    verdict = rejection([message(error.reason, error.message)], wasSpent);
  }
  return state.ledger.record({ ...known, ...verdict }, xml);
}

function judgeContent(document: FiscalDocument, call: Call): Verdict {
  const { state, environment, fault } = call;
  const { rnc, encf, type, total } = document.facts;
  if (state.ledger.find(environment, rnc, encf)?.spentBy) {
    return rejection([message('numberUsed', `El eNCF ${encf} ya fue utilizado.`)], true);
  }
  if (state.ledger.isVoided(environment, rnc, encf)) {
    return rejection([message('numberNotAuthorised', `El eNCF ${encf} fue anulado.`)], true);
  }
  const reject = fault('reject');
  if (reject) {
    const flag = reject === true ? true : (reject.secuenciaUtilizada ?? true);
    return rejection([forcedMessage(reject, 'Rechazo simulado.')], flag === 'missing' ? undefined : flag);
  }

  const modified = state.ledger.find(environment, rnc, document.root.text(MODIFIED_NUMBER) ?? '');
  const errors = [
    ...checkHeader(document, state.now()),
    ...checkLines(document),
    ...checkSums(document),
    ...checkReference(document, originalOf(modified, call)),
  ];
  if (errors.length > 0) return rejection(errors, true);
  if (modified && type === '34') modified.credited = modified.credited.plus(total);

  const remarks = checkTolerance(document).slice(0, MAX_MESSAGES);
  const conditional = fault('conditional');
  if (conditional) remarks.push(forcedMessage(conditional, 'Observación simulada.'));
  const status = remarks.length > 0 ? 'Aceptado Condicional' : 'Aceptado';
  return { status, messages: remarks, secuenciaUtilizada: true };
}

function originalOf(record: NumberRecord | undefined, { state }: Call): Parameters<typeof checkReference>[1] {
  if (!record) return state.trustUnknownOriginals ? 'trusted' : undefined;
  const { spentBy, credited } = record;
  const isOnRecord = spentBy && spentBy.status !== 'Rechazado' && !state.faults.isWithheld(spentBy);
  return isOnRecord && spentBy.facts ? { facts: spentBy.facts, credited } : undefined;
}

function rejection(messages: Message[], secuenciaUtilizada: boolean | undefined): Verdict {
  return { status: 'Rechazado', messages: messages.slice(0, MAX_MESSAGES), secuenciaUtilizada };
}

function forcedMessage(forced: true | ForcedMessage, fallback: string): Message {
  const { code = MESSAGE_CODES.forced, message: valor = fallback }: ForcedMessage = forced === true ? {} : forced;
  return { codigo: code, valor };
}
