import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { fieldRefusal, Refused } from '@pos/core';
import type { KeyAndCertificate, Pbkdf2 } from '@pos/dgii/p12';

const HASHES = { sha1, sha224, sha256, sha384, sha512 };

const derive: Pbkdf2 = (password, salt, c, dkLen, hash) =>
  pbkdf2(HASHES[hash as keyof typeof HASHES], password, salt, { c, dkLen });

/** On the device, since neither the file nor its password may leave it. */
export async function openCertificate(file: Uint8Array, password: string): Promise<KeyAndCertificate> {
  const { readP12 } = await import('@pos/dgii/p12');
  const read = readP12(file, password, derive);
  if (!('problem' in read)) return read;
  throw new Refused(fieldRefusal(read.problem === 'certificate_password' ? 'password' : 'file', read.problem));
}
