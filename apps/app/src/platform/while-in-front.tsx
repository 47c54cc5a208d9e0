import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its size, so what measures itself can go on. */
export const WhileInFront = ({ children }: { children: ReactNode }): ReactNode => children;
