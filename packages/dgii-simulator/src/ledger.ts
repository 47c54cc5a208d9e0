import Big from 'big.js';
import { LRUCache } from 'lru-cache';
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
  private readonly numbers = new LRUCache<string, NumberRecord>({ max: MAX_NUMBERS });
  private readonly tracked = new LRUCache<string, Submission>({ max: MAX_NUMBERS });
  private readonly log = new LRUCache<Submission, ReceivedDocument>({
    maxSize: MAX_LOGGED_CHARACTERS,
    sizeCalculation: ({ xml }) => xml.length + 1000,
  });
  private readonly voided = new LRUCache<string, [from: string, to: string]>({ max: MAX_NUMBERS });

  /** In `certecf` a rejection restarts the issuer's test set, which frees all its numbers. */
  private readonly restarts = new LRUCache<string, number>({ max: MAX_NUMBERS });

  record(judged: Submission, xml: string): Submission {
    // A copy, because a string cut from the XML keeps the whole XML in memory.
    const submission = structuredClone(judged);
    const { environment, rnc, encf, trackId } = submission;
    const restarts = environment === 'certecf' && submission.status === 'Rechazado';
    if (restarts) this.restarts.set(rnc, (this.restarts.get(rnc) ?? 0) + 1);
    const record = this.find(environment, rnc, encf) ?? { submissions: [], credited: new Big(0) };
    const recent = [...record.submissions, submission].slice(-MAX_SUBMISSIONS_PER_NUMBER);
    record.submissions = record.spentBy && !recent.includes(record.spentBy) ? [record.spentBy, ...recent] : recent;
    if (submission.secuenciaUtilizada !== false && !restarts) record.spentBy ??= submission;

    this.numbers.set(this.numberKey(environment, rnc, encf), record);
    if (trackId) this.tracked.set(trackId, submission);
    this.log.set(submission, { ...submission, xml });
    return submission;
  }

  find(environment: Environment, rnc: string, encf: string): NumberRecord | undefined {
    return this.numbers.get(this.numberKey(environment, rnc, encf));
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

  /** Voids the numbers from `first` to `last`, unless one of them is used or already voided. */
  voidSpan(environment: Environment, rnc: string, first: string, last: string): boolean {
    const [from, to] = [this.numberKey(environment, rnc, first), this.numberKey(environment, rnc, last)];
    const isUsed = [...this.numbers.values()].some(({ spentBy }) => {
      const key = spentBy && this.numberKey(spentBy.environment, spentBy.rnc, spentBy.encf);
      return key !== undefined && from <= key && key <= to;
    });
    if (isUsed || this.isVoided(environment, rnc, first, last)) return false;
    this.voided.set(from, [from, to]);
    return true;
  }

  isVoided(environment: Environment, rnc: string, first: string, last = first): boolean {
    const [from, to] = [this.numberKey(environment, rnc, first), this.numberKey(environment, rnc, last)];
    return [...this.voided.values()].some(([start, end]) => start <= to && from <= end);
  }

  received(): ReceivedDocument[] {
    return [...this.log.values()].reverse();
  }

  private numberKey(environment: Environment, rnc: string, encf: string): string {
    return `${environment}/${rnc}/${encf}/${environment === 'certecf' ? (this.restarts.get(rnc) ?? 0) : 0}`;
  }
}
