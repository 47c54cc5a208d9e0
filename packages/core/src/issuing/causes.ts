import type { DgiiMessage } from '../api/documents';
import { foldText } from '../text';

/**
 * DGII publishes no catalogue of its messages. The codes are those that integrators have met; for the rest the
 * wording decides, and the first rule that fits wins.
 */
const RULES = [
  { cause: 'number_used', codes: [1209], words: /(secuencia|ncf).*\bya (\w+ ){0,2}utilizad/ },
  { cause: 'late_note', codes: [156], words: /indicadornotacredito/ },
  { cause: 'replacement', codes: [613] },
  { cause: 'original_unknown', codes: [614] },
  { cause: 'note_mismatch', codes: [615] },
  { cause: 'amounts', codes: [2020, 2030] },
  {
    cause: 'unreachable',
    words: /^http (5\d\d|408|429)\b|^no reply|\be(conn|notfound|ai_|timedout)|other side closed/,
  },
  { cause: 'signer', words: /delegad/ },
  { cause: 'certificate', words: /certificado|\bfirma\b/ },
  { cause: 'number_expired', words: /(secuencia|ncf).*venci|vencimientosecuencia/ },
  { cause: 'number_not_granted', words: /(secuencia|ncf).*(no (\w+ ){0,2}autorizad|anulad)/ },
  { cause: 'buyer', words: /comprador/ },
  { cause: 'issuer', words: /emisor|\brnc\b.*(activo|existe|autorizad)/ },
  { cause: 'format', words: /estructura|esquema|\bx(ml|sd)\b/ },
  { cause: 'amounts', words: /monto|itbis|total/ },
  { cause: 'date', words: /fecha/ },
] as const satisfies { cause: string; codes?: number[]; words?: RegExp }[];

export type MessageCause = (typeof RULES)[number]['cause'] | 'unknown';

/** What a message of DGII's, or the reason that it could not be reached, is about. */
export function causeOf({ code, text }: DgiiMessage): MessageCause {
  const folded = foldText(text);
  const rule =
    RULES.find((known) => 'codes' in known && known.codes.some((listed) => listed === Number(code))) ??
    RULES.find((known) => 'words' in known && known.words.test(folded));
  return rule?.cause ?? 'unknown';
}

export const saysNumberUsed = (messages: readonly DgiiMessage[]): boolean =>
  messages.some((message) => causeOf(message) === 'number_used');
