import { execFileSync } from 'node:child_process';
import { verify, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestCertificate } from '@pos/dgii-simulator';
import forge from 'node-forge';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { lacks } from '../../../../testing/prerequisites';
import { createSigner, openP12 } from './index';

const PASSWORD = 'contraseña €1';

describe('a certificate file', () => {
  const dates = { notBefore: new Date('2026-03-01T12:00:00Z'), notAfter: new Date('2028-03-01T12:00:00Z') };
  const file = createTestCertificate({ password: PASSWORD, holderId: '00199999996', ...dates });

  test("gives its holder's cédula and dates, and a key that signs for it", async () => {
    const opened = openP12(file, PASSWORD);
    expect(opened).toMatchObject({ holderId: '00199999996', validFrom: dates.notBefore, expiresAt: dates.notAfter });
    const data = Buffer.from('factura');
    const { publicKey } = new X509Certificate(Buffer.from(opened.certificate, 'base64'));
    expect(verify('sha256', data, publicKey, await createSigner(opened).sign(data))).toBe(true);
  });

  test.each(['contrasena €1', ''])('does not open with the password "%s"', (password) => {
    expect(openP12(file, password)).toEqual({ problem: 'certificate_password' });
  });

  test.each([
    ['empty', new Uint8Array()],
    ['a PDF', Buffer.from('%PDF-1.7 certificado')],
    ['cut short', file.slice(0, 900)],
  ])('is unreadable when it is %s', (_, bytes) => {
    expect(openP12(bytes, PASSWORD)).toEqual({ problem: 'certificate_unreadable' });
  });

  test('is refused when it asks for two billion rounds', () => {
    const pfx = forge.asn1.fromDer(Buffer.from(file).toString('binary'));
    pfx.value[2].value[2].value = '\x7f\xff\xff\xff';
    const endless = Buffer.from(forge.asn1.toDer(pfx).getBytes(), 'binary');
    expect(openP12(endless, PASSWORD)).toEqual({ problem: 'certificate_unreadable' });
  });
});

describe.skipIf(lacks('openssl'))('a file made by openssl', () => {
  let dir = '';
  const openssl = (command, ...rest) =>
    execFileSync('openssl', [...command.split(' '), ...rest], { cwd: dir, stdio: 'pipe' });
  const exported = (options, password = PASSWORD) => openssl(`pkcs12 -export ${options} -passout`, `pass:${password}`);
  const certificateIn = (name) => new X509Certificate(readFileSync(join(dir, name))).raw.toString('base64');
  const HOLDER = '-inkey holder.key -in holder.pem';

  beforeAll(() => {
    dir = mkdtempSync(join(tmpdir(), 'p12-'));
    const create = (name, options, subject) =>
      openssl(`req -x509 -nodes -utf8 -keyout ${name}.key -out ${name}.pem ${options} -subj`, subject);
    create('ca', '-newkey rsa:2048', '/CN=Cámara de Prueba, SRL');
    create('ec', '-newkey ec -pkeyopt ec_paramgen_curve:P-256', '/CN=Curva');
    create('holder', '-newkey rsa:2048 -CA ca.pem -CAkey ca.key', '/serialNumber=IDCDO-40299999991/CN=José Muñoz');
    create('plain', '-newkey rsa:2048 -CA ec.pem -CAkey ec.key', '/O=Colmado Peña');
  });
  afterAll(() => rmSync(dir, { recursive: true }));

  test.each([
    ['RC2', '-legacy'],
    ['3DES', '-keypbe PBE-SHA1-3DES -certpbe PBE-SHA1-3DES -macalg sha1'],
    ['AES', '-keypbe AES-256-CBC -certpbe AES-256-CBC'],
  ])('with %s opens with ñ in its password, and keeps accents', (_, cipher) => {
    const file = exported(`${HOLDER} -certfile ca.pem ${cipher}`);
    expect(openP12(file, PASSWORD)).toMatchObject({
      certificate: certificateIn('holder.pem'),
      holderName: 'José Muñoz',
      holderId: '40299999991',
      issuerName: 'Cámara de Prueba, SRL',
    });
    expect(openP12(file, 'otra')).toEqual({ problem: 'certificate_password' });
  });

  test.each([HOLDER, `${HOLDER} -legacy`])('opens with an empty password (%s)', (options) => {
    expect(openP12(exported(options, ''), '')).toHaveProperty('holderName', 'José Muñoz');
  });

  test("gives the holder's certificate when the authority's comes first", () => {
    const pem = (name) => readFileSync(join(dir, name), 'utf8');
    const chain = ['ca.pem', 'holder.pem'].map((name) => forge.pki.certificateFromPem(pem(name)));
    const pfx = forge.pkcs12.toPkcs12Asn1(forge.pki.privateKeyFromPem(pem('holder.key')), chain, 'clave');
    const file = Buffer.from(forge.asn1.toDer(pfx).getBytes(), 'binary');
    expect(openP12(file, 'clave')).toHaveProperty('certificate', certificateIn('holder.pem'));
  });

  test('opens when its authority signs with a curve and its holder has no id', () => {
    expect(openP12(exported('-inkey plain.key -in plain.pem -certfile ec.pem'), PASSWORD)).toMatchObject({
      certificate: certificateIn('plain.pem'),
      holderName: 'Colmado Peña',
      holderId: null,
    });
  });

  test.each([
    ['no key', '-nokeys -in holder.pem'],
    ['no certificate', '-nocerts -inkey holder.key'],
    ['a key that is not RSA', '-inkey ec.key -in ec.pem'],
  ])('with %s cannot sign', (_, options) => {
    expect(openP12(exported(options), PASSWORD)).toEqual({ problem: 'certificate_no_key' });
  });
});
