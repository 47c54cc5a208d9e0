import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { commands, queries } from '@pos/core';
import { renderPdf } from '@pos/receipts/pdf';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';
import { mustEncrypt } from './mailer';

const REFUSALS = {
  'nadie@example.com': [550, '5.1.1 No such user'],
  'ajeno@example.com': [550, '5.7.1 Relaying denied'],
  'luego@example.com': [451, '4.3.0 Try later'],
};
const inbox = [];
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onRcptTo({ address }, _session, done) {
    const [responseCode, message] = REFUSALS[address] ?? [];
    done(responseCode && Object.assign(new Error(message), { responseCode }));
  },
  async onData(stream, { envelope }, done) {
    inbox.push({
      to: envelope.rcptTo.map(({ address }) => address),
      raw: Buffer.concat(await stream.toArray()).toString(),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const server = await startTestServer({
  smtp: { url: `smtp://127.0.0.1:${smtp.server.address().port}`, from: 'recibos@tienda.test' },
  publicUrl: 'https://tienda.example.com',
});
afterAll(() => server.close().finally(() => smtp.close()));

async function mailReceipt(to, profile = {}) {
  const shop = await createTestShop(server, profile);
  const customer = await shop.addCustomer({ email: to });
  const document = await shop.seller.call(commands.issueInvoice, freeTextSale({ customerId: customer.id }));
  const request = { id: randomUUID(), documentId: document.id, to };
  await shop.seller.call(commands.emailDocument, request);
  const status = async () => (await shop.seller.call(queries.listEmails, { id: document.id })).items[0].status;
  await expect.poll(status, { timeout: 60_000 }).not.toBe('queued');
  return {
    shop,
    customer,
    document,
    request,
    status,
    isInvalid: async () => (await shop.everything()).customers[0].emailInvalid,
  };
}

test("the PDF goes once, to one address, with the shop's name as text in its headers", async () => {
  const tradeName = 'Muñoz "El Rey" <x@example.com>\r\nBcc: y@example.com';
  const { shop, document, request, status } = await mailReceipt('cliente@example.com', { tradeName });
  await shop.seller.call(commands.emailDocument, request);
  expect(await status()).toBe('sent');
  const received = inbox.filter(({ raw }) => raw.includes(request.id));
  expect(received.map(({ to }) => to)).toEqual([['cliente@example.com']]);
  const mail = await PostalMime.parse(received[0].raw);
  expect(mail.from).toEqual({ address: 'recibos@tienda.test', name: tradeName.replace('\r\n', ' ') });
  expect([mail.bcc, mail.attachments[0].filename]).toEqual([undefined, 'Recibo-F-000001.pdf']);
  expect(mail.text).toContain(`https://tienda.example.com${document.publicPath}`);
  expect(Buffer.from(mail.attachments[0].content)).toEqual(
    await shop.seller.call(queries.getDocumentPdf, { id: document.id }),
  );
  expect(await shop.cashier.refusal(commands.emailDocument, { ...request, id: randomUUID() })).toMatchObject({
    code: 'not_found',
  });
});

test('a receipt that is mailed a second time is a copy', async () => {
  const { shop, document, request, status } = await mailReceipt('cliente@example.com');
  const id = randomUUID();
  await shop.seller.call(commands.emailDocument, { ...request, id });
  await expect.poll(status, { timeout: 60_000 }).toBe('sent');
  const mail = await PostalMime.parse(inbox.find(({ raw }) => raw.includes(id)).raw);
  const link = `https://tienda.example.com${document.publicPath}`;
  expect(new Uint8Array(mail.attachments[0].content)).toEqual(
    await renderPdf(document, 'letter', { link, copy: true }),
  );
});

test('a refused address is marked invalid until it is changed', async () => {
  const { shop, customer, status, isInvalid } = await mailReceipt('nadie@example.com');
  expect([await status(), await isInvalid()]).toEqual(['undeliverable', true]);
  expect(await shop.addCustomer({ id: customer.id, email: 'otro@example.com' })).toMatchObject({ emailInvalid: false });
});

test.each(['ajeno@example.com', 'luego@example.com'])(
  "the mail server's own refusal of %s is a failure that blames no address",
  async (to) => {
    const { status, isInvalid } = await mailReceipt(to);
    expect([await status(), await isInvalid(), server.errors.splice(0).length]).toEqual(['failed', false, 1]);
  },
);

test('a bounce report marks the address, unless it is a delay or is not about a message of ours', async () => {
  const { request, status, isInvalid } = await mailReceipt('rebota@example.com');
  const [headers] = inbox.find(({ raw }) => raw.includes(request.id)).raw.split('\r\n\r\n');
  async function report(action, code, original) {
    const body = [
      'Content-Type: multipart/report; report-type=delivery-status; boundary=b\r\n',
      '--b\r\nContent-Type: text/plain\r\n\r\nUndelivered',
      `--b\r\nContent-Type: message/delivery-status\r\n\r\nFinal-Recipient: rfc822; rebota@example.com\r\nAction: ${action}\r\nStatus: ${code}`,
      `--b\r\nContent-Type: text/rfc822-headers\r\n\r\n${original}\r\n--b--`,
    ].join('\r\n');
    return (
      await (
        await fetch(`${server.url}/mail/bounces`, {
          method: 'POST',
          headers: { 'content-type': 'message/rfc822' },
          body,
        })
      ).json()
    ).bounced;
  }
  expect(await report('delayed', '4.2.2', headers)).toBe(false);
  expect(await report('failed', '5.1.1', headers.replace(/\w{24}@mostrador/, `${'0'.repeat(24)}@mostrador`))).toBe(
    false,
  );
  expect(await isInvalid()).toBe(false);
  expect(await report('failed', '5.1.1', headers)).toBe(true);
  expect([await status(), await isInvalid()]).toEqual(['undeliverable', true]);
});

test("a receipt's link needs no sign-in, shows only that receipt as text, and does not follow from a program's id", async () => {
  const [shop, other] = [await createTestShop(server), await createTestShop(server)];
  await shop.seller.call(commands.issueInvoice, freeTextSale({ buyer: { name: 'Vecina' } }));
  const { id, publicPath } = await shop.seller.call(
    commands.issueInvoice,
    freeTextSale({ buyer: { name: '<script>' } }),
  );
  const page = await (await fetch(server.url + publicPath)).text();
  expect([page.includes('&#60;script&#62;'), page.includes('<script>'), page.includes('Vecina')]).toEqual([
    true,
    false,
    false,
  ]);
  expect((await fetch(`${server.url}${publicPath}/pdf`)).headers.get('content-type')).toBe('application/pdf');
  for (const path of [`/r/${shop.id}/${id}`, publicPath.replace(shop.id, other.id), `/r/${shop.id}/1/pdf`]) {
    expect((await fetch(server.url + path)).status).toBe(404);
  }
});

test("the mail server's password leaves this machine only encrypted", () => {
  const urls = ['a:b@correo.test:587', 'a:b@127.correo.test', 'a:b@127.0.0.1:25', 'a:b@localhost', 'correo.test'];
  expect(urls.map((url) => mustEncrypt(`smtp://${url}`))).toEqual([true, true, false, false, false]);
});
