import { createPrivateKey } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { signCanonicalXml } from '@pos/dgii';
import { createTestCertificate } from '@pos/dgii-simulator';
import { createSigner, openP12 } from '../dgii';

let certificate: Uint8Array;
export const SIGNER_PASSWORD = 'firma-año';

/** A .p12 of someone other than the business's own signer. */
export function signerCertificate() {
  certificate ??= createTestCertificate({ password: SIGNER_PASSWORD, holderName: 'ENCARGADA DE CAJA' });
  return certificate;
}

export function keyOf(file = signerCertificate(), password = SIGNER_PASSWORD) {
  const { privateKeyPem, certificate } = openP12(file, password);
  return { privateKey: createPrivateKey(privateKeyPem).export({ type: 'pkcs8', format: 'der' }), certificate };
}

/** A device's vault, with Node's RSA. */
export function memoryVault() {
  const keys = new Map();
  return {
    keys,
    async keep(id, key) {
      const privateKeyPem = createPrivateKey({ key, type: 'pkcs8', format: 'der' }).export({
        type: 'pkcs8',
        format: 'pem',
      });
      keys.set(id, createSigner({ privateKeyPem, certificate: '' }));
    },
    open: async (id) => keys.get(id),
    forget: async (id) => void keys.delete(id),
  };
}

/** Makes an administrator's phone a signing register, with no app on it. */
export async function enrolByApi(phone, input) {
  const signer = createSigner(openP12(signerCertificate(), SIGNER_PASSWORD));
  const signedSeed = await signCanonicalXml((await phone.call(queries.getSigningSeed)).seed, signer);
  return phone.call(commands.saveSigningRegister, { ...input, signedSeed });
}
