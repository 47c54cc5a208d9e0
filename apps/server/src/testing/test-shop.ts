import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { accountEndpoints, businessInput, commands, queries, ROLES } from '@pos/core';
import { createTestCertificate } from '@pos/dgii-simulator';
import { createUser, grantRole } from '../features/accounts';
import { createBusiness } from '../features/business';
import { createClient } from './client';

export const PASSWORD = 'a-long-password';
export const PIN = '2468';
export const CERTIFICATE_PASSWORD = 'contraseña';
const NAMES = { admin: 'Administración', seller: 'Ventas', cashier: 'Caja uno', accountant: 'Contabilidad' };

/** A hash names its own cost, so with the lowest one the thousands of sign-ins in the tests are quick. */
const passwordHash = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

let certificate: Uint8Array;
let shopsMade = 0;

/** A .p12 that is in force on any date that tests set. */
export function testCertificate() {
  certificate ??= createTestCertificate({
    password: CERTIFICATE_PASSWORD,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
  });
  return certificate;
}

/** The simulator knows numbers by RNC, so each shop has its own. */
function newRnc() {
  const stem = String(19_990_000 + shopsMade++);
  const digits = Array.from({ length: 10 }, (_, digit) => `${stem}${digit}`);
  return digits.find((rnc) => businessInput.safeParse({ rnc, legalName: 'x', address: 'x' }).success);
}

/** An empty business with one person in each role: `shop.admin.call(commands.saveProduct, …)`. */
export async function createTestShop(server, profile = {}) {
  const input = businessInput.parse({
    rnc: newRnc(),
    legalName: 'Ferretería Prueba SRL',
    address: 'Calle El Conde 1, Santo Domingo',
    ...profile,
  });
  const transaction = (work) => server.running.services.db.transaction(work);
  const id = await transaction((tx) => createBusiness(tx, input, server.now()));

  async function signIn(email, device?) {
    const { token } = await createClient(server.url).call(accountEndpoints.signIn, {
      email,
      password: PASSWORD,
      device,
    });
    return createClient(server.url, token, id);
  }

  async function addMember(role, name = NAMES[role]) {
    const email = `${role}-${randomUUID().slice(0, 8)}@shop.test`;
    const user = { name, email, passwordHash };
    const userId = await transaction((tx) => createUser(tx, user, server.now()));
    await transaction((tx) => grantRole(tx, id, userId, role));
    /** The same person on an installed app, which may complete commands offline. */
    const onPhone = (deviceId = randomUUID()) => signIn(email, { id: deviceId, name: 'Teléfono', kind: 'phone' });
    return { ...(await signIn(email)), userId, name, email, onPhone };
  }

  const [admin, seller, cashier, accountant] = await Promise.all(ROLES.map((role) => addMember(role)));
  const [register] = (await admin.call(queries.pull)).changes.registers;
  const withPin = new Set();
  const everything = async () => (await admin.call(queries.pull)).changes;

  const shop = {
    id,
    profile: input,
    register,
    admin,
    seller,
    cashier,
    accountant,
    addMember,
    everything,
    addProduct({ stock, ...product }: Record<string, unknown> = {}) {
      const counted = stock !== undefined && {
        tracksStock: true,
        countedStock: [{ warehouseId: register.warehouseId, qty: String(stock) }],
      };
      return admin.call(commands.saveProduct, {
        id: randomUUID(),
        name: 'Cemento 42.5kg',
        price: '450',
        tax: '18',
        ...counted,
        ...product,
      });
    },
    addCustomer: (customer = {}) =>
      admin.call(commands.saveCustomer, { id: randomUUID(), name: 'Constructora del Este SRL', ...customer }),
    addRange(range = {}) {
      const expiresOn = range.ecfType === 'E31' ? '2048-12-31' : null;
      return admin.call(commands.saveSequence, {
        id: randomUUID(),
        ecfType: 'E32',
        next: 1,
        end: 100_000,
        expiresOn,
        ...range,
      });
    },
    uploadCertificate: (file = testCertificate()) =>
      admin.call(commands.saveCertificate, {
        file: Buffer.from(file).toString('base64'),
        password: CERTIFICATE_PASSWORD,
      }),
    /** Certificate, ranges and authorisation. */
    async authorize(ranges = [{ ecfType: 'E31' }, { ecfType: 'E32' }]) {
      await shop.uploadCertificate();
      for (const range of ranges) await shop.addRange(range);
      await admin.call(commands.recordAuthorization);
      return shop;
    },
    async setPin(person = cashier) {
      if (!withPin.has(person.userId)) await person.call(commands.setPin, { pin: PIN });
      withPin.add(person.userId);
    },
    async openShift(person = cashier, openingCash = '1000') {
      await shop.setPin(person);
      return person.call(commands.openShift, { id: randomUUID(), registerId: register.id, openingCash, pin: PIN });
    },
    stockOf: async (product) => (await everything()).stock.find((level) => level.productId === product.id)?.qty,
  };
  return shop;
}

/** A free-text invoice of 2 × 450 at 18 %, paid by transfer. */
export const freeTextSale = (changes = {}) => ({
  id: randomUUID(),
  lines: [{ description: 'Cemento 42.5kg', qty: '2', unitPrice: '450.00', tax: '18' }],
  payments: [{ method: 'transfer', amount: '1062.00' }],
  ...changes,
});
