import { createHmac, generateKeyPairSync, randomBytes } from 'node:crypto';
import forge from 'node-forge';

export interface TestCertificateOptions {
  password: string;
  holderName?: string;
  /** The holder's cédula, as bare digits. */
  holderId?: string;
  notBefore?: Date;
  notAfter?: Date;
  cipher?: '3des' | 'aes256';
}

const { asn1, pki, pkcs12, util } = forge;
const ITERATIONS = 2048;
const MAC_KEY_PURPOSE = 3;
const SHA1_BYTES = 20;
const SHA1_OID = '1.3.14.3.2.26';

/** A self-signed .p12 of a fictitious person. By default it is valid from 2020 to 2049, to suit any test clock. */
export function createTestCertificate(options: TestCertificateOptions): Uint8Array {
  const { password, cipher = 'aes256' } = options;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = pki.privateKeyFromPem(privateKey.export({ type: 'pkcs1', format: 'pem' }).toString());

  // PBES2 takes the password as UTF-8 and the MAC takes it as UTF-16. forge passes one string to both,
  // so the MAC is added apart.
  const keyPassword = cipher === 'aes256' ? util.encodeUtf8(password) : password;
  const pfx = pkcs12.toPkcs12Asn1(key, selfSigned(key, options), keyPassword, {
    algorithm: cipher,
    count: ITERATIONS,
    useMac: false,
  });
  const authenticatedSafe = childAt(childAt(childAt(pfx, 1), 1), 0).value as string;
  const sealed = sequence(childAt(pfx, 0), childAt(pfx, 1), macData(authenticatedSafe, password));
  return util.binary.raw.decode(asn1.toDer(sealed).getBytes());
}

function selfSigned(key: forge.pki.rsa.PrivateKey, options: TestCertificateOptions): forge.pki.Certificate {
  const { holderName = 'FIRMANTE DE PRUEBA', holderId = '00000000000' } = options;
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity.notBefore = options.notBefore ?? new Date('2020-01-01T00:00:00Z');
  certificate.validity.notAfter = options.notAfter ?? new Date('2049-12-31T00:00:00Z');
  const subject = [
    { name: 'countryName', value: 'DO' },
    { name: 'serialNumber', value: `IDCDO-${holderId}` },
    // forge's typings call this field a class, but it holds the string type.
    { name: 'commonName', value: holderName, valueTagClass: asn1.Type.UTF8 as number },
  ];
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(key, forge.md.sha256.create());
  return certificate;
}

function macData(content: string, password: string): forge.asn1.Asn1 {
  const salt = randomBytes(8).toString('binary');
  const key = pkcs12.generateKey(password, util.createBuffer(salt), MAC_KEY_PURPOSE, ITERATIONS, SHA1_BYTES);
  const mac = createHmac('sha1', Buffer.from(key.getBytes(), 'binary')).update(content, 'binary').digest('binary');
  const algorithm = sequence(
    primitive(asn1.Type.OID, asn1.oidToDer(SHA1_OID).getBytes()),
    primitive(asn1.Type.NULL, ''),
  );
  return sequence(
    sequence(algorithm, primitive(asn1.Type.OCTETSTRING, mac)),
    primitive(asn1.Type.OCTETSTRING, salt),
    primitive(asn1.Type.INTEGER, asn1.integerToDer(ITERATIONS).getBytes()),
  );
}

function childAt(node: forge.asn1.Asn1, index: number): forge.asn1.Asn1 {
  return node.value[index] as forge.asn1.Asn1;
}

function sequence(...children: forge.asn1.Asn1[]): forge.asn1.Asn1 {
  return asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SEQUENCE, true, children);
}

function primitive(type: forge.asn1.Type, bytes: string): forge.asn1.Asn1 {
  return asn1.create(asn1.Class.UNIVERSAL, type, false, bytes);
}
