import forge from 'node-forge';
import { SignedXml } from 'xml-crypto';
import { createTestCertificate } from '../test-certificate';
import { ALGORITHMS } from '../xml/signature';

export function createSigner(validity = {}) {
  const file = createTestCertificate({ password: 'clave', ...validity });
  const p12 = forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(Buffer.from(file).toString('binary')), 'clave');
  const bags = p12.safeContents.flatMap(({ safeBags }) => safeBags);
  const privateKey = forge.pki.privateKeyToPem(bags.find((bag) => bag.key).key);
  const publicCert = forge.pki.certificateToPem(bags.find((bag) => bag.cert).cert);

  return (xml, algorithms = {}) => {
    const chosen = { ...ALGORITHMS, ...algorithms };
    const signer = new SignedXml({
      privateKey,
      publicCert,
      signatureAlgorithm: chosen.SignatureMethod,
      canonicalizationAlgorithm: chosen.CanonicalizationMethod,
    });
    const transforms = [chosen.Transform].flat();
    signer.addReference({ xpath: '/*', isEmptyUri: true, transforms, digestAlgorithm: chosen.DigestMethod });
    signer.computeSignature(xml);
    return signer.getSignedXml();
  };
}

export const sign = createSigner();
