export type NoFacts = Record<never, never>;

/** The HTTP status of each refusal, and its English wording for programs. */
export type Descriptions<Facts> = {
  [Code in keyof Facts]: [status: number, detail: string | ((facts: Facts[Code]) => string)];
};
