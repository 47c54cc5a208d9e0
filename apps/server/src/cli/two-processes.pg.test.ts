import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { commands, queries, socketPath } from '@pos/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { lockBusiness } from '../db/business-lock';
import { createClient, createTestShop, freeTextSale, runProgram, startTestServer } from '../testing';
import { startPeer } from '../testing/receiving';

const PATIENT = { timeout: 60_000 };

/** Only sets the shop up and looks at the database. */
const observer = await startTestServer({ idle: true });
const shop = await (await createTestShop(observer)).authorize();

const mail = { delivered: [], held: null };
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onRcptTo: (_address, _session, accept) => (mail.held ? mail.held.push(accept) : accept()),
  async onData(stream, { envelope }, done) {
    await stream.toArray();
    mail.delivered.push(envelope.rcptTo[0].address);
    done();
  },
}).on('error', () => {});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

/** While set, the next process whose document reaches DGII is passed to it, and gets no reply. */
let onNextSubmission = null;

async function startProcess() {
  const roadToDgii = await startPeer((asked, answer) => {
    const { method, headers, url } = asked;
    const forwarded = request(observer.simulator.url + url, { method, headers }, (reply) => {
      if (!onNextSubmission || !url.includes('/recepcion'))
        return reply.pipe(answer.writeHead(reply.statusCode, reply.headers));
      onNextSubmission(started);
      onNextSubmission = null;
      reply.resume();
    });
    asked.pipe(forwarded.on('error', () => answer.destroy()));
  });
  const program = runProgram(['serve', '--port', '0', '--data', observer.settings.dataDir], {
    DATABASE_URL: observer.settings.databaseUrl,
    POS_DGII_SIMULATOR_URL: roadToDgii.url,
    POS_SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    POS_MAIL_FROM: 'recibos@tienda.test',
  });
  const { url } = await program.started();
  const started = { url, program, roadToDgii, ...createClient(url, shop.seller.token, shop.id) };
  return started;
}
const both = await Promise.all([startProcess(), startProcess()]);
afterAll(async () => {
  for (const { program, roadToDgii } of both) await program.stop('SIGKILL').then(roadToDgii.close);
  smtp.close();
  await observer.close();
});

const addressed = [];
function newEmail(documentId) {
  addressed.push(`cliente${addressed.length}@example.com`);
  return { id: randomUUID(), documentId, to: addressed.at(-1) };
}

async function expectEverythingSentOnce() {
  const unfinished = `select id from documents where fiscal_status <> 'accepted'
                      union all select id from emails where status <> 'sent'`;
  await expect.poll(() => observer.sql(unfinished), PATIENT).toEqual([]);
  const [{ count }] = await observer.sql('select count(*) from documents');
  expect(observer.simulator.received().map(({ encf }) => Number(encf.slice(3)))).toEqual(
    Array.from({ length: count }, (_, index) => index + 1),
  );
  expect(mail.delivered.toSorted()).toEqual(addressed.toSorted());
}

test('a socket on either process hears of a write on the other', async () => {
  for (const [listener, writer] of [both, both.toReversed()]) {
    const headers = { authorization: `Bearer ${listener.token}` };
    const socket = new WebSocket(listener.url + socketPath(shop.id), { headers });
    const heard = [];
    socket.on('message', (text) => heard.push(JSON.parse(text).version));
    await once(socket, 'message');
    await writer.call(commands.saveCustomer, { id: randomUUID(), name: 'Colmado Luna' });
    const { version } = await writer.call(queries.pull);
    // Less than the heartbeat, which would also bring the version.
    await expect.poll(() => heard, { timeout: 20_000 }).toEqual([version - 1, version]);
    socket.close();
  }
});

test('what is asked of both at once gets one number, goes to DGII once and is mailed once', async () => {
  const onBoth = (command, input) => Promise.all(both.map((server) => server.call(command, input)));
  await Promise.all(
    Array.from({ length: 20 }, async (_, index) => {
      const [one, other] = await onBoth(commands.issueInvoice, freeTextSale());
      expect(other.encf).toBe(one.encf);
      if (index < 6) await onBoth(commands.emailDocument, newEmail(one.id));
    }),
  );
  await expectEverythingSentOnce();
  expect(observer.simulator.received()).toHaveLength(20);
});

test('killing one while it sells, awaits DGII and sends a mail loses nothing and repeats nothing', async () => {
  const submitting = new Promise((resolve) => {
    onNextSubmission = resolve;
  });
  const sale = await both[0].call(commands.issueInvoice, freeTextSale());
  const victim = await submitting;
  const survivor = both.find((server) => server !== victim);
  // A process sends one message at a time, so each takes one of these.
  mail.held = [];
  for (const server of both) await server.call(commands.emailDocument, newEmail(sale.id));
  await expect.poll(() => mail.held.length, PATIENT).toBe(2);

  const sales = Array.from({ length: 10 }, () => freeTextSale());
  const replies = sales.map((input) => victim.call(commands.issueInvoice, input).catch(() => null));
  await Promise.race(replies);
  await victim.program.stop('SIGKILL');
  for (const accept of mail.held.splice(0)) accept();
  mail.held = null;
  for (const [index, acknowledged] of (await Promise.all(replies)).entries()) {
    const { encf, securityCode } = await survivor.call(commands.issueInvoice, sales[index]);
    if (acknowledged) expect(acknowledged).toMatchObject({ encf, securityCode });
  }

  // The dead process's claims run out in 20 seconds and in 5 minutes.
  const queued = () => observer.sql("select id from emails where status = 'queued'");
  await expect.poll(queued, PATIENT).toHaveLength(1);
  await observer.running.services.db.transaction(async (tx) => {
    await lockBusiness(tx, shop.id);
    await tx
      .updateTable('emails')
      .set({ due_at: new Date(0) })
      .where('status', '=', 'queued')
      .execute();
  });
  await observer.sql("update outbox_leases set expires_at = expires_at - interval '20 seconds'");
  await survivor.call(commands.emailDocument, newEmail(sale.id));
  await expectEverythingSentOnce();
  expect(observer.simulator.received()).toHaveLength(31);
  expect(await survivor.program.stop()).toEqual({ code: 0, output: expect.not.stringContaining('"level":"error"') });
});
