import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { lacks } from '../../../../testing/prerequisites';
import { lockFolder } from '../store/folder-lock';
import { createTestStore, PASSWORD, runProgram } from '../testing';
import { readTlsIdentity } from './tls';

const folder = mkdtempSync(join(tmpdir(), 'pos-tls-'));
afterAll(() => rmSync(folder, { recursive: true }));
const [tlsCert, tlsKey] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
const PATIENT = { timeout: 60_000 };

function makeCertificate() {
  const kind = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=tienda';
  const names = ['-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync('openssl', [...kind.split(' '), ...names, '-out', tlsCert, '-keyout', tlsKey], { stdio: 'ignore' });
  return readFileSync(tlsCert);
}

test.skipIf(lacks('openssl'))('HTTPS, a renewed certificate, a log with no secret, and a clean stop', async () => {
  let ca = makeCertificate();
  const store = await createTestStore('embedded');
  const secrets = { key: 'c4'.repeat(32), mail: 'clave-del-correo', link: randomUUID(), wrong: 'otra-clave-larga' };
  const flags = ['--data', store.options.dataDir, '--tls-cert', tlsCert, '--tls-key', tlsKey, '--log-level', 'debug'];
  const program = runProgram(['serve', '--port', '0', ...flags], {
    POS_SECRET_KEY: secrets.key,
    POS_PUBLIC_URL: 'https://tienda.test',
    POS_SMTP_URL: `smtp://recibos:${secrets.mail}@127.0.0.1:1`,
    POS_MAIL_FROM: 'recibos@tienda.test',
    POS_DGII_SIMULATOR_URL: 'http://127.0.0.1:1',
  });
  onTestFinished(() => program.stop('SIGKILL').then(store.remove));
  const { url, output } = await program.started();
  async function call(path, body?, headers = { 'content-type': 'application/json' }) {
    const sent = request(url + path, { ca, agent: false, method: body ? 'POST' : 'GET', headers });
    const [reply] = await once(sent.end(body && JSON.stringify(body)), 'response');
    return { status: reply.statusCode, headers: reply.headers, text: Buffer.concat(await reply.toArray()).toString() };
  }

  const token = new URL(/one-time link: (\S+)/.exec(output)[1]).searchParams.get('token');
  const business = { rnc: '101000007', legalName: 'Ferretería Sol SRL', address: 'Calle 1' };
  const owner = { email: 'duena@sol.test', password: PASSWORD };
  const device = { id: randomUUID(), name: 'Navegador', kind: 'browser' };
  const { headers } = await call('/api/setup', { token, name: 'Dueña', ...owner, business, device });
  expect(headers['strict-transport-security']).toBe('max-age=31536000');
  const [cookie, ...attributes] = headers['set-cookie'][0].split('; ');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']));
  const [{ id }] = JSON.parse((await call('/api/session', undefined, { cookie })).text).businesses;
  await call(`/setup?token=${token}`);
  await call(`/r/${id}/${secrets.link}`);
  await call('/api/auth/password', { ...owner, password: secrets.wrong });

  const socket = new WebSocket(`${url}/api/businesses/${id}/sync/socket`, { ca, headers: { cookie } });
  await once(socket, 'message');
  writeFileSync(tlsCert, 'half written');
  process.kill(program.pid, 'SIGHUP');
  await expect.poll(program.output, PATIENT).toContain('reloading the HTTPS certificate');
  expect((await call('/healthz')).status).toBe(200);
  ca = makeCertificate();
  process.kill(program.pid, 'SIGHUP');
  await expect.poll(program.output, PATIENT).toContain('certificate reloaded');
  expect((await call('/healthz')).status).toBe(200);

  const [ended] = await Promise.all([program.stop(), once(socket, 'close')]);
  expect(ended.code).toBe(0);
  const lines = ended.output.split('\n').filter((line) => line.startsWith('{'));
  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ level: 'info', msg: 'request', route: '/api/auth/password', status: 401 }),
  );
  expect(entries).toContainEqual(expect.objectContaining({ route: '/r/:businessId/:token', business: id }));
  expect(entries.at(-1)).toMatchObject({ msg: 'stopped' });
  expect(lines.join()).not.toContain(token);
  for (const secret of [...Object.values(secrets), PASSWORD, cookie.split('=')[1]])
    expect(ended.output).not.toContain(secret);
});

test.skipIf(lacks('openssl'))(
  'HTTPS is refused with one file, a missing one, or the key of another certificate',
  () => {
    const stale = join(folder, 'stale.pem');
    writeFileSync(stale, makeCertificate());
    makeCertificate();
    expect(() => readTlsIdentity({ tlsCert })).toThrow('needs both');
    expect(() => readTlsIdentity({ tlsCert, tlsKey: `${tlsKey}.old` })).toThrow('no such file');
    expect(() => readTlsIdentity({ tlsCert: stale, tlsKey })).toThrow('mismatch');
  },
);

test('a database that cannot be reached is named in plain words, without its password', async () => {
  const { ended } = runProgram(['serve', '--data', folder], { DATABASE_URL: 'postgres://pos:secreta@127.0.0.1:1/pos' });
  expect(await ended).toEqual({
    code: 1,
    output:
      'Opening the PostgreSQL database…\nCannot reach PostgreSQL (ECONNREFUSED). Check that it is running, and DATABASE_URL.\n',
  });
});

test.runIf(process.platform === 'linux')(
  'a folder locked from another container is refused until it ends',
  async () => {
    // Of a server in another container, only its flock(2) can be seen from here.
    const other = spawn('flock', [folder, 'cat']);
    other.stdin.write('locked');
    await once(other.stdout, 'data');
    await expect(lockFolder(folder)).rejects.toThrow('in use by another server');
    other.stdin.end();
    await once(other, 'close');
    const unlock = await lockFolder(folder);
    expect(() => execFileSync('flock', ['-n', folder, 'true'])).toThrow();
    unlock();
  },
);
