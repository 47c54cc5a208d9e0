import { X509Certificate } from 'node:crypto';
import { SignedXml } from 'xml-crypto';
import { Unfit } from '../verdict';
import type { ParsedXml } from './parse';

const XMLDSIG = 'http://www.w3.org/2000/09/xmldsig#';

export const ALGORITHMS = {
  CanonicalizationMethod: 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315',
  SignatureMethod: 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256',
  Transform: `${XMLDSIG}enveloped-signature`,
  DigestMethod: 'http://www.w3.org/2001/04/xmlenc#sha256',
};

/** Throws unless the document is signed in the one form that DGII takes, with a certificate in force. */
export function verifySignature({ compact, signature }: ParsedXml, now: Date): void {
  if (signature?.namespaceURI !== XMLDSIG) throw invalid('Signature debe ser el último hijo del elemento raíz');
  for (const [name, algorithm] of Object.entries(ALGORITHMS)) {
    if (only(signature, name).getAttribute('Algorithm') !== algorithm) throw invalid(`${name} debe ser ${algorithm}`);
  }
  if (only(signature, 'Reference').getAttributeNode('URI')?.value !== '') throw invalid('Reference debe tener URI=""');

  const certificate = readCertificate(signature);
  if (now < new Date(certificate.validFrom) || now > new Date(certificate.validTo)) {
    throw invalid('el certificado no está vigente');
  }
  if (!isIntact(compact, signature, certificate)) throw invalid('no corresponde al contenido');
}

export function securityCodeOf(signature: Element | undefined): string {
  const value = signature?.getElementsByTagNameNS(XMLDSIG, 'SignatureValue').item(0)?.textContent;
  return value?.trim().slice(0, 6) ?? '';
}

function isIntact(xml: string, signature: Element, certificate: X509Certificate): boolean {
  try {
    const verifier = new SignedXml({ publicCert: certificate.publicKey });
    verifier.loadSignature(signature);
    return verifier.checkSignature(xml);
  } catch {
    // xml-crypto returns false for a wrong digest, and throws for a wrong signature value.
    return false;
  }
}

function readCertificate(signature: Element): X509Certificate {
  const der = Buffer.from(only(signature, 'X509Certificate').textContent ?? '', 'base64');
  try {
    return new X509Certificate(der);
  } catch {
    throw invalid('el certificado no se puede leer');
  }
}

function only(signature: Element, name: string): Element {
  const [found, ...others] = Array.from(signature.getElementsByTagNameNS(XMLDSIG, name));
  if (!found || others.length > 0) throw invalid(`debe tener un solo ${name}`);
  return found;
}

function invalid(detail: string): Unfit {
  return new Unfit('signature', `La firma no es válida: ${detail}.`);
}
