import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { validate } from '../../../../packages/dgii/src/testing/xml';
import { openP12 } from '../dgii';
import { CERTIFICATE_PASSWORD, testCertificate } from './test-shop';

/** Throws unless xmlsec1 finds each document signed with the test certificate. */
export function verifyWithXmlsec(documents) {
  const dir = mkdtempSync(join(tmpdir(), 'xmlsec-'));
  try {
    const { certificate } = openP12(testCertificate(), CERTIFICATE_PASSWORD);
    writeFileSync(join(dir, 'cert.pem'), new X509Certificate(Buffer.from(certificate, 'base64')).toString());
    for (const input of documents) {
      const { status, stderr } = spawnSync('xmlsec1', ['--verify', '--trusted-pem', 'cert.pem', '-'], {
        cwd: dir,
        input,
      });
      if (status !== 0) throw new Error(`xmlsec1 refused ${input.slice(0, 200)}: ${stderr}`);
    }
  } finally {
    rmSync(dir, { recursive: true });
  }
}

/** A test set's files by path, once every XML among them has passed its schema and xmlsec1. */
export function checkedArchive(zip) {
  const files = unzipSync(zip);
  const documents = Object.entries(files).flatMap(([path, bytes]) => (path.endsWith('.xml') ? strFromU8(bytes) : []));
  for (const xml of documents) {
    const [root, type] = [/\?><(\w+)/.exec(xml)[1].toLowerCase(), /<TipoeCF>(\d+)/.exec(xml)?.[1]];
    validate(xml, type ? `${root}-${type}` : root);
  }
  verifyWithXmlsec(documents);
  return files;
}
