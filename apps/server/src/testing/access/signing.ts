import { randomUUID } from 'node:crypto';
import { commands, queries } from '@pos/core';
import { signCanonicalXml } from '@pos/dgii';
import { createSigner, openP12 } from '../../dgii';
import { CERTIFICATE_PASSWORD, testCertificate } from '../test-shop';
import { ADMIN, SELLING } from './roles';

export const routes = {
  'PUT signing-registers/:id': ADMIN,
  'POST signing-registers/:id/retire': ADMIN,
  'POST signing-registers/:id/revoke': ADMIN,
  'GET signing-registers': ADMIN,
  'GET signing-seed': ADMIN,
  'GET signing-registers/:id/terms': SELLING,
  'POST signing-registers/:id/report': SELLING,
  'PUT number-blocks/:id': SELLING,
};

export const tables = {
  signing_registers: [SELLING, SELLING, SELLING],
  number_blocks: [SELLING, SELLING, SELLING],
  provisional_slips: [SELLING, SELLING, SELLING],
};

export async function fill({ admin, register }) {
  const [phone, id] = [await admin.onPhone(), randomUUID()];
  const signer = createSigner(openP12(testCertificate(), CERTIFICATE_PASSWORD));
  const signedSeed = await signCanonicalXml((await phone.call(queries.getSigningSeed)).seed, signer);
  await phone.call(commands.saveSigningRegister, { id, registerId: register.id, signedSeed });
  await phone.call(commands.leaseBlock, { id: randomUUID(), signingRegisterId: id, ecfType: 'E31', held: 0 });
}
