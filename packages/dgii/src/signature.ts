import { base64 } from '@scure/base';

/** The platform's cryptography, with one certificate's key. */
export interface Signer {
  /** DER, in Base64. */
  certificate: string;
  /** RSASSA-PKCS1-v1_5 with SHA-256. */
  sign(data: Uint8Array): Promise<Uint8Array>;
  sha256(data: Uint8Array): Promise<Uint8Array>;
}

interface Signature {
  xml: string;
  /** In Base64. */
  value: string;
}

const XMLDSIG = 'http://www.w3.org/2000/09/xmldsig#';
const algorithm = (name: string, uri: string): string => `<${name} Algorithm="${uri}"></${name}>`;
const BEFORE_DIGEST = [
  algorithm('CanonicalizationMethod', 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315'),
  algorithm('SignatureMethod', 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256'),
  `<Reference URI=""><Transforms>${algorithm('Transform', `${XMLDSIG}enveloped-signature`)}</Transforms>`,
  algorithm('DigestMethod', 'http://www.w3.org/2001/04/xmlenc#sha256'),
].join('');

const utf8 = new TextEncoder();

/** Inclusive C14N copies the root's prefixed namespaces and `xml:` attributes onto SignedInfo, in the same order. */
function inheritedAttributes(canonical: string): string {
  const attributes = /^<[^ >]+((?: [^=]+="[^"]*")*)>/.exec(canonical)?.[1] ?? '';
  return (attributes.match(/ [^=]+="[^"]*"/g) ?? []).filter((attribute) => /^ xml(ns)?:/.test(attribute)).join('');
}

export async function signatureOf(canonical: string, signer: Signer): Promise<Signature> {
  const digest = base64.encode(await signer.sha256(utf8.encode(canonical)));
  const info = `${BEFORE_DIGEST}<DigestValue>${digest}</DigestValue></Reference>`;
  const canonicalInfo = `<SignedInfo xmlns="${XMLDSIG}"${inheritedAttributes(canonical)}>${info}</SignedInfo>`;
  const value = base64.encode(await signer.sign(utf8.encode(canonicalInfo)));
  const keyInfo = `<KeyInfo><X509Data><X509Certificate>${signer.certificate}</X509Certificate></X509Data></KeyInfo>`;
  const content = `<SignedInfo>${info}</SignedInfo><SignatureValue>${value}</SignatureValue>${keyInfo}`;
  return { xml: `<Signature xmlns="${XMLDSIG}">${content}</Signature>`, value };
}

/** The two values, in Base64, of a signature that `signatureOf` wrote. */
export function readSignature(xml: string): { value: string; certificate: string } | undefined {
  const [value, certificate] = ['SignatureValue', 'X509Certificate'].map(
    (name) => new RegExp(`<${name}>([A-Za-z0-9+/=]+)</${name}>`).exec(xml)?.[1],
  );
  return value && certificate ? { value, certificate } : undefined;
}

/** The finished document, with the signature as its root's last child. */
export function envelop(root: string, signature: Signature): string {
  const end = root.lastIndexOf('</');
  return `<?xml version="1.0" encoding="UTF-8"?>${root.slice(0, end)}${signature.xml}${root.slice(end)}`;
}

/** Signs a root element that is already in C14N 1.0 form, with no whitespace between its elements. */
export async function signCanonicalXml(canonical: string, signer: Signer): Promise<string> {
  return envelop(canonical, await signatureOf(canonical, signer));
}
