import Big from 'big.js';
import { BoundedMap } from './bounded-map';
import type { DocumentKind, Facts } from './rules/document';
import type { Verdict } from './verdict';

export const ENVIRONMENTS = ['testecf', 'certecf', 'ecf'] as const;
export type Environment = (typeof ENVIRONMENTS)[number];

const MAX_NUMBERS = 100_000;
const MAX_SUBMISSIONS_PER_NUMBER = 20;
const MAX_LOGGED_CHARACTERS = 64_000_000;

export interface Submission extends Verdict {
  environment: Environment;
  rnc: string;
  encf: string;
  kind: DocumentKind;
  securityCode: string;
  /** Null for a summary. */
  trackId: string | null;
  receivedAt: Date;
  /** Undefined when the document could not be read. */
  facts: Facts | undefined;
}

export interface ReceivedDocument extends Submission {
  xml: string;
}

export interface NumberRecord {
  submissions: Submission[];
  /** The submission that used the number up. */
  spentBy?: Submission;
  credited: Big;
}

/** What DGII has on record. The XML is logged apart, so that numbers are remembered far longer than their text. */
export class Ledger {
  private readonly numbers = new BoundedMap<string, NumberRecord>(MAX_NUMBERS);
  private readonly tracked = new BoundedMap<string, Submission>(MAX_NUMBERS);
  private readonly log = new BoundedMap<Submission, ReceivedDocument>(
    MAX_LOGGED_CHARACTERS,
    ({ xml }) => xml.length + 1000,
  );

  record(judged: Submission, xml: string): Submission {
    // A copy, because a string cut from the XML keeps the whole XML in memory.
    const submission = structuredClone(judged);
    const { environment, rnc, encf, trackId } = submission;
    const record = this.find(environment, rnc, encf) ?? { submissions: [], credited: new Big(0) };
    const recent = [...record.submissions, submission].slice(-MAX_SUBMISSIONS_PER_NUMBER);
    record.submissions = record.spentBy && !recent.includes(record.spentBy) ? [record.spentBy, ...recent] : recent;
    if (submission.secuenciaUtilizada !== false) record.spentBy ??= submission;

    this.numbers.set(numberKey(environment, rnc, encf), record);
    if (trackId) this.tracked.set(trackId, submission);
    this.log.set(submission, { ...submission, xml });
    return submission;
  }

  find(environment: Environment, rnc: string, encf: string): NumberRecord | undefined {
    return this.numbers.get(numberKey(environment, rnc, encf));
  }

  /** Among a number's submissions that fit, the one that used it up, or else the latest. */
  standing(
    environment: Environment,
    rnc: string,
    encf: string,
    fits: (submission: Submission) => boolean,
  ): Submission | undefined {
    const record = this.find(environment, rnc, encf);
    return record?.spentBy && fits(record.spentBy) ? record.spentBy : record?.submissions.findLast(fits);
  }

  findByTrackId(environment: Environment, trackId: string): Submission | undefined {
    const submission = this.tracked.get(trackId);
    return submission?.environment === environment ? submission : undefined;
  }

  received(): ReceivedDocument[] {
    return this.log.values();
  }
}

function numberKey(environment: Environment, rnc: string, encf: string): string {
  return `${environment}/${rnc}/${encf}`;
}
