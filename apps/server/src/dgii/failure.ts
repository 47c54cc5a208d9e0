import { cleanText } from '@pos/core';

const MAX_TEXT_LENGTH = 500;

/** DGII's words as one bounded line that the database and a screen can hold. */
export const shortText = (text: string): string => cleanText(cleanText(text).slice(0, MAX_TEXT_LENGTH));

/**
 * DGII gave no answer about the document. Whatever the kind, a document that was being sent may have arrived:
 * ask before sending it again.
 */
export class DgiiFailure extends Error {
  override readonly name = 'DgiiFailure';

  constructor(
    readonly kind: 'unreachable' | 'sign_in_refused' | 'unexpected',
    message: string,
  ) {
    super(shortText(message));
  }
}
