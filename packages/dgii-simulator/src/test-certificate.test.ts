import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { lacks } from '../../../testing/prerequisites';
import { createTestCertificate } from './index';

const open = (file, password) =>
  execFileSync('openssl', ['pkcs12', '-nodes', '-passin', `pass:${password}`], { input: file, stdio: 'pipe' });

describe.skipIf(lacks('openssl'))('OpenSSL opens a test certificate', () => {
  test.each(['3des', 'aes256'])('with accents in its name and password (%s)', (cipher) => {
    const [password, notAfter] = ['contraseña€', new Date('2028-05-01T12:00:00Z')];
    const file = createTestCertificate({
      password,
      holderName: 'José Peña',
      holderId: '00100000009',
      notAfter,
      cipher,
    });
    const pem = open(file, password);
    const certificate = new X509Certificate(pem);
    expect(certificate.subject).toBe('C=DO\nserialNumber=IDCDO-00100000009\nCN=José Peña');
    expect(new Date(certificate.validTo)).toEqual(notAfter);
    expect(certificate.verify(certificate.publicKey)).toBe(true);
    expect(certificate.checkPrivateKey(createPrivateKey(pem))).toBe(true);
    expect(() => open(file, 'contrasena')).toThrow(/invalid password/i);
  });
});
