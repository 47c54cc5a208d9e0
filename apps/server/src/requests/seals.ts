import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Services } from '../services';

const markOf = ({ proofKey }: Services, owner: string, text: string): string =>
  createHmac('sha256', proofKey).update(`${owner}.${text}`).digest('base64url');

/** For what devices keep and hand back after a restore. They can read it, and cannot change it. */
export const seal = (services: Services, owner: string, text: string): string =>
  `${markOf(services, owner, text)}.${text}`;

/** The sealed JSON, unless this installation did not write every byte of it for this owner. */
export function unseal<Content>(services: Services, owner: string, sealed: string): Content | undefined {
  const dot = sealed.indexOf('.');
  const text = sealed.slice(dot + 1);
  const [given, expected] = [Buffer.from(sealed.slice(0, dot)), Buffer.from(markOf(services, owner, text))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? JSON.parse(text) : undefined;
}
