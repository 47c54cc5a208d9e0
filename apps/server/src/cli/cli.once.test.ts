import { accountEndpoints } from '@pos/core';
import { startSimulator } from '@pos/dgii-simulator';
import { expect, onTestFinished, test } from 'vitest';
import { codeIn, createClient, createTestStore, PASSWORD, runProgram } from '../testing';

test('an operator sets up, is stopped from starting a second server on the folder, and adds people after a crash', async () => {
  const store = await createTestStore('embedded');
  const simulator = await startSimulator();
  const running = [];
  onTestFinished(() =>
    Promise.all(running.map((program) => program.stop('SIGKILL')))
      .then(store.remove)
      .then(simulator.close),
  );
  const run = (...args) => {
    running.push(runProgram([...args, '--data', store.options.dataDir], { POS_DGII_SIMULATOR_URL: simulator.url }));
    return running.at(-1);
  };

  const first = run('serve', '--port', '0');
  const { url, output } = await first.started();
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const token = new URL(/one-time link: (\S+)/.exec(output)[1]).searchParams.get('token');
  const business = { rnc: '101000007', legalName: 'Ferretería Sol SRL', address: 'Calle 1' };
  await createClient(url).call(accountEndpoints.setUp, {
    token,
    name: 'Dueña',
    email: 'duena@sol.test',
    password: PASSWORD,
    business,
  });

  expect(await run('serve', '--port', '0').ended).toEqual({
    code: 1,
    output: expect.stringContaining(`${store.options.dataDir} is in use by another server`),
  });
  const owner = { email: 'duena@sol.test' };
  const printedCode = async () => codeIn((await run('sign-in-code', '--email', owner.email).ended).output);
  await createClient(url).call(accountEndpoints.sendCode, owner);
  await createClient(url).call(accountEndpoints.signInWithCode, { ...owner, code: await printedCode() });
  await first.stop('SIGKILL');

  const cashier = ['--email', 'caja@sol.test', '--role', 'cashier'];
  expect(await run('add-account', ...cashier).ended).toEqual({ code: 1, output: '--name is required\n' });
  const password = /Password: (\S+)/.exec((await run('add-account', ...cashier, '--name', 'Caja').ended).output)[1];
  const branch = [
    '--rnc',
    '199999012',
    '--legal-name',
    'Colmado Luna SRL',
    '--address',
    'Calle 2',
    '--admin',
    'caja@sol.test',
  ];
  expect(await run('add-business', ...branch).ended).toMatchObject({ code: 0 });
  const newPassword = /password: (\S+)/.exec(
    (await run('reset-password', '--email', 'duena@sol.test').ended).output,
  )[1];

  const code = await printedCode();

  const second = run('serve', '--port', '0');
  const restarted = await second.started();
  expect(restarted.output).not.toContain('one-time link');
  const signIn = (email, secret) =>
    createClient(restarted.url).call(accountEndpoints.signIn, { email, password: secret });
  await signIn('duena@sol.test', newPassword);
  await createClient(restarted.url).call(accountEndpoints.signInWithCode, { ...owner, code });
  await expect(signIn('duena@sol.test', PASSWORD)).rejects.toThrow('wrong_password');
  const session = await createClient(restarted.url, (await signIn('caja@sol.test', password)).token).call(
    accountEndpoints.getSession,
  );
  expect(session.businesses.map(({ role }) => role)).toEqual(['cashier', 'admin']);
  expect(await second.stop()).toMatchObject({ code: 0 });
});
