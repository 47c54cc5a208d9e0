import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from './operator-error';
import { syncPath } from './sync-path';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Of two processes that start together, the first one's key stays: a link, unlike a rename, replaces nothing. */
function publish(draft: string, path: string): void {
  try {
    fs.linkSync(draft, path);
  } catch {
    // Some file systems have no links.
    if (!fs.existsSync(path)) fs.renameSync(draft, path);
  }
  fs.rmSync(draft, { force: true });
}

/** The installation's one secret, kept outside the database. Each use gets its own key from it. */
export class SecretKey {
  readonly #master: Buffer;

  constructor(hex: string) {
    if (!/^[0-9a-f]{64}$/i.test(hex)) throw new OperatorError('The secret key must be 64 hexadecimal digits.');
    this.#master = Buffer.from(hex, 'hex');
  }

  /** Reads `secret.key` in the data folder, making it on the first start. */
  static inFolder(dir: string): SecretKey {
    const path = join(dir, 'secret.key');
    if (!fs.existsSync(path)) {
      const draft = `${path}.${randomUUID()}`;
      fs.writeFileSync(draft, `${randomBytes(KEY_BYTES).toString('hex')}\n`, { mode: 0o600 });
      syncPath(draft);
      publish(draft, path);
      syncPath(dir);
    }
    return new SecretKey(fs.readFileSync(path, 'utf8').trim());
  }

  derive(
    purpose: 'fingerprint' | 'sessions' | 'set-up' | 'certificates' | 'mail' | 'reception' | 'codes',
  ): Buffer<ArrayBuffer> {
    return Buffer.from(hkdfSync('sha256', this.#master, '', purpose, KEY_BYTES));
  }

  /** `owner` is bound into the result, so that one business's key cannot be passed off as another's. */
  seal(text: string, owner: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.derive('certificates'), nonce).setAAD(Buffer.from(owner));
    return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
  }

  unseal(sealed: string, owner: string): string {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', this.derive('certificates'), bytes.subarray(0, NONCE_BYTES));
    decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  }
}
