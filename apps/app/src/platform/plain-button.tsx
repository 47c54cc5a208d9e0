import type { PlainButtonType } from './types';

/** A phone has no button of its own that can hold views. */
export const PlainButton: PlainButtonType = null;
