import { createHash, X509Certificate } from 'node:crypto';
import { DOMParser } from '@xmldom/xmldom';
import { XmlElement } from 'libxml2-wasm';
import { SignedXml } from 'xml-crypto';
import { readXml } from './foreign-xml';

const XMLDSIG = 'http://www.w3.org/2000/09/xmldsig#';
const ALGORITHMS = {
  CanonicalizationMethod: /xml-c14n-20010315$|xml-exc-c14n#$/,
  SignatureMethod: /#rsa-sha256$/,
  DigestMethod: /#sha256$/,
};
const MAX_TRANSFORMS = 2;
/** An e-CF is six elements deep, and only its signature has attributes. */
const TOO_INTRICATE = `boolean(${'/*'.repeat(11)}) or count(//@*) > 50`;

export interface XmlTree {
  name: string;
  text: string;
  children: XmlTree[];
}

export interface Signed {
  /** Only what the signature covers. */
  root: XmlTree;
  securityCode: string;
  /** The same for two files only if they have the same signed content and security code. */
  fingerprint: string;
  /** As the certificate claims. Anyone can make one. */
  signerName: string;
}

export type SignatureCheck = { signed: Signed } | { fault: 'specification' | 'signature' };

function toTree(element: XmlElement): XmlTree {
  const children: XmlTree[] = [];
  for (let node = element.firstChild; node; node = node.next) {
    if (node instanceof XmlElement) children.push(toTree(node));
  }
  const name = element.namespaceUri ? `{${element.namespaceUri}}${element.name}` : element.name;
  return { name, text: children.length > 0 ? '' : element.content, children };
}

const partsOf = (parent: Element, name: string): Element[] => Array.from(parent.getElementsByTagNameNS(XMLDSIG, name));

/** One signature with one reference, to the whole document, so that nothing can be wrapped around it. */
function isEnveloped(root: Element, signature: Element): boolean {
  const references = partsOf(signature, 'Reference');
  return (
    signature.parentNode === root &&
    references.length === 1 &&
    references[0]?.getAttributeNode('URI')?.value === '' &&
    partsOf(signature, 'Transform').length <= MAX_TRANSFORMS &&
    Object.entries(ALGORITHMS).every(([name, allowed]) =>
      partsOf(signature, name).every((part) => allowed.test(part.getAttribute('Algorithm') ?? '')),
    )
  );
}

function verify(text: string): Signed | null {
  // xmldom would turn these two into line feeds, as XML 1.1 does, and so change the digest.
  const xml = text.replace(/[\u0085\u2028]/g, (character) => `&#${character.charCodeAt(0)};`);
  const document = new DOMParser().parseFromString(xml, 'text/xml').documentElement;
  const [signature, ...others] = partsOf(document, 'Signature');
  if (!signature || others.length > 0 || !isEnveloped(document, signature)) return null;
  const bytesOf = (name: string): Buffer => Buffer.from(partsOf(signature, name)[0]?.textContent ?? '', 'base64');
  try {
    const certificate = new X509Certificate(bytesOf('X509Certificate'));
    const verifier = new SignedXml({ publicCert: certificate.publicKey });
    verifier.loadSignature(signature);
    const [content] = verifier.checkSignature(xml) ? verifier.getSignedReferences() : [];
    const root = content ? readXml(content, toTree) : null;
    if (!root) return null;
    const securityCode = bytesOf('SignatureValue').toString('base64').slice(0, 6);
    return {
      root,
      securityCode,
      fingerprint: createHash('sha256').update(`${securityCode}${content}`).digest('base64url'),
      signerName: /^CN=(.*)$/m.exec(certificate.subject ?? '')?.[1] ?? '',
    };
  } catch {
    // xml-crypto returns false for a wrong digest, and throws for everything else that is wrong.
    return null;
  }
}

/** DGII drops the whitespace between elements before it verifies. Some issuers sign with it, so both are tried. */
export function checkSignature(text: string): SignatureCheck {
  // libxml2 goes first because xmldom mends malformed XML instead of refusing it.
  const compact = readXml(text, (root) => (root.eval(TOO_INTRICATE) ? null : root.toString({ format: false })));
  if (!compact) return { fault: 'specification' };
  const signed = verify(compact) ?? (/>\s+<[^>]+>\s+</.test(text) ? verify(text.trim()) : null);
  return signed ? { signed } : { fault: 'signature' };
}
