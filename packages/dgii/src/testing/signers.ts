import { execFileSync, spawnSync } from 'node:child_process';
import { createHash, createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const sha256 = async (data) => createHash('sha256').update(data).digest();

/** Has no key, so that its output is the same on every run. */
export const keylessSigner = { certificate: 'Q0VSVA==', sha256, sign: sha256 };

/** Signs with WebCrypto, as a browser would, and verifies with xmlsec1. Needs that program and openssl. */
export async function startSigning() {
  const dir = mkdtempSync(join(tmpdir(), 'signing-'));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=Prueba -keyout key.pem -out cert.pem';
  execFileSync('openssl', request.split(' '), { cwd: dir, stdio: 'pipe' });
  const pkcs8 = createPrivateKey(readFileSync(join(dir, 'key.pem'))).export({ type: 'pkcs8', format: 'der' });
  const algorithm = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('pkcs8', pkcs8, algorithm, false, ['sign']);
  return {
    signer: {
      certificate: new X509Certificate(readFileSync(join(dir, 'cert.pem'))).raw.toString('base64'),
      sign: async (data) => new Uint8Array(await crypto.subtle.sign(algorithm, key, data)),
      sha256: async (data) => new Uint8Array(await crypto.subtle.digest('SHA-256', data)),
    },
    verifies: (xml) =>
      spawnSync('xmlsec1', ['--verify', '--trusted-pem', 'cert.pem', '-'], { cwd: dir, input: xml }).status === 0,
    close: () => rmSync(dir, { recursive: true }),
  };
}
