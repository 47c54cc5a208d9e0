import { Refused, type XmlFault } from '@pos/core';
import { signCanonicalXml } from '@pos/dgii';
import { readXml } from '../../dgii';
import type { QueryHandler } from '../../requests/handlers';
import { testIssuer } from './issuer';

/** Signed, these would issue, void or approve a tax document, or open a session with DGII, with no record here. */
const NEVER_SIGNED = ['ecf', 'rfce', 'anecf', 'acecf', 'arecf', 'semillamodel'];

const refusal = (fault: XmlFault): Refused => new Refused({ code: 'xml_not_signable', fault });

function decode(file: Uint8Array): string {
  try {
    return new TextDecoder(file[0] === 0xff ? 'utf-16le' : 'utf-8', { fatal: true }).decode(file);
  } catch {
    throw refusal('malformed');
  }
}

export const signPortalXml: QueryHandler<'signPortalXml'> = async ({ file }, { tx, actor, services }) => {
  const { signer } = await testIssuer(tx, services, actor.businessId);
  return async () => {
    const canonical = readXml(decode(file), (root) => root.canonicalizeToString());
    if (!canonical) throw refusal('malformed');
    // In canonical form every "<" opens a tag or an instruction.
    const names = new Set(
      Array.from(canonical.matchAll(/<(?:[^\s<>:/]+:)?([^\s<>:/]+)/g), ([, name]) => name?.toLowerCase()),
    );
    if (NEVER_SIGNED.some((name) => names.has(name))) throw refusal('fiscal');
    if (names.has('signature')) throw refusal('signed');
    return { name: 'firmado.xml', content: await signCanonicalXml(canonical, signer) };
  };
};
