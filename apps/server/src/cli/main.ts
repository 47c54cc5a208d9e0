#!/usr/bin/env node
import { ROLES } from '@pos/core';
import { startSimulator } from '@pos/dgii-simulator';
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../../package.json';
import type { Tx } from '../db/database';
import { acceptNewKey } from '../store/installation';
import { OperatorError } from '../store/operator-error';
import type { SecretKey } from '../store/secret-key';
import { openStore } from '../store/store';
import { addAccount, addBusiness, resetPassword } from './accounts';
import { adviceOn } from './advice';
import { backup, restore, verifyBackup } from './backups';
import { giveCode } from './codes';
import { LOG_LEVELS, logError } from './log';
import { loadRegistryFile } from './registry';
import { SANDBOX_BUYER, trySandbox } from './sandbox';
import { serve } from './serve';
import { DEFAULT_DATA_DIR, storeOptions } from './settings';

const ENVIRONMENT_HELP = `
Environment:
  DATABASE_URL            a PostgreSQL server to use in place of the embedded database
  POS_SECRET_KEY          64 hexadecimal digits to use in place of secret.key in the data folder
  POS_BACKUP_DIR          where backups go, in place of backups/ in the data folder
  POS_BACKUPS_KEPT        how many daily backups of the embedded database are kept (default: 14; 0 makes none)
  POS_DGII_SIMULATOR_URL  a simulator to use in place of DGII
  POS_PUBLIC_URL          the origin at which customers reach this server, for receipts' links
  POS_TRUSTED_PROXIES     proxies whose X-Forwarded-For is believed, like "loopback" or "10.0.0.0/8" (default: none)
  POS_SMTP_URL            a mail server, like smtps://user:password@host; otherwise mail is saved in the data folder
  POS_MAIL_FROM           the sender's address

Examples:
  invoicing-point-sale serve --demo    try a ready shop
  invoicing-point-sale serve           your own shop; prints a link to make the first account
  invoicing-point-sale help backup     a command's options

The embedded database serves one process: stop the server before any command but backup, verify-backup and sign-in-code.`;

const RESTORE_HELP = `
First stop the server, and put its secret.key in the data folder (or set POS_SECRET_KEY).
Nothing is deleted, and a restore that fails changes nothing. Afterwards everyone signs in
again, and no e-CF is issued until an administrator confirms the numbering in Settings > Backups.`;

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('A port is 0 to 65535.');
  return Number(text);
}

/** Runs a command in one transaction and prints what it says. */
function onStore<Flags>(work: (tx: Tx, flags: Flags, key: SecretKey) => Promise<string>) {
  return async (flags: Flags & { data?: string }): Promise<void> => {
    const store = await openStore(storeOptions(flags), (error) => logError(error, 'a database connection'));
    console.log(await store.db.transaction((tx) => work(tx, flags, store.key)).finally(store.close));
  };
}

const program = new Command('invoicing-point-sale')
  .description('Point of sale with electronic invoicing (e-CF) for Dominican shops')
  .version(version)
  .showHelpAfterError('Add --help to see what is accepted.')
  .addHelpText('after', ENVIRONMENT_HELP);

const command = (name: string, description: string): Command =>
  program
    .command(name)
    .description(description)
    .option('--data <folder>', `the data folder (default: ${DEFAULT_DATA_DIR})`);

command('serve', 'serve the API and the web app')
  .option('--demo', 'open a ready shop against a simulated DGII, in a data folder of its own')
  .option('--port <number>', 'the port; 0 picks a free one', parsePort, 3000)
  .option('--host <address>', 'the address to listen on; 0.0.0.0 opens it to the network', '127.0.0.1')
  .option('--tls-cert <file>', 'serve HTTPS with this PEM certificate and its chain; SIGHUP reads it again')
  .option('--tls-key <file>', "the certificate's private key")
  .addOption(
    new Option('--log-level <level>', 'info logs errors and refusals; debug, every request')
      .choices(LOG_LEVELS)
      .default('info'),
  )
  .addHelpText('after', ENVIRONMENT_HELP)
  .action(serve);

command('add-account', 'give a person a role in a business, making their account if it is new')
  .requiredOption('--email <address>')
  .addOption(new Option('--role <role>').choices(ROLES).makeOptionMandatory())
  .option('--name <name>', 'needed for a new account')
  .option('--business <id or RNC>', 'needed when there are several')
  .action(onStore(addAccount));

command('add-business', 'add a business to an existing account')
  .requiredOption('--rnc <number>')
  .requiredOption('--legal-name <name>')
  .requiredOption('--address <address>')
  .requiredOption('--admin <e-mail>')
  .action(onStore(addBusiness));

command('reset-password', 'give an account a new password')
  .requiredOption('--email <address>')
  .action(onStore(resetPassword));

command('sign-in-code', "print a person's one-time code, when there is no mail server; the server may be running")
  .requiredOption('--email <address>')
  .action(giveCode);

command('load-registry', "replace the copy of DGII's public registry, which fills in names from an RNC or cédula")
  .requiredOption('--file <path>', 'DGII_RNC.zip or RNC_CONTRIBUYENTES.zip as downloaded, or the file inside')
  .option('--accept-smaller', 'load it even if it is much shorter than the loaded one')
  .action(onStore(loadRegistryFile));

command('backup', 'save everything but the secret key in one verified file, even while the server runs')
  .option('--to <file or folder>', 'where to (default: POS_BACKUP_DIR, or backups/ in the data folder)')
  .action(backup);

command('restore', 'load a backup into an empty data folder, or the empty database at DATABASE_URL')
  .argument('<file>')
  .option('--replace', 'set aside the embedded database that the folder already holds')
  .option('--without-key', 'go on without its secret key; certificates must be uploaded again')
  .addHelpText('after', RESTORE_HELP)
  .action(restore);

program.command('verify-backup <file>').description('check that a backup is whole').action(verifyBackup);

command('accept-new-key', 'go on after losing the secret key; certificates must be uploaded again').action(
  onStore(async (tx, _flags, key) => {
    await acceptNewKey(tx, key, new Date());
    return 'The new key is in use. Everyone must sign in again, and each business must upload its certificate.';
  }),
);

program
  .command('simulator')
  .description('run a stand-in for DGII, for POS_DGII_SIMULATOR_URL to point at')
  .option('--port <number>', 'the port; 0 picks a free one', parsePort, 3001)
  .action(async ({ port }: { port: number }) => {
    console.log(`Listening on ${(await startSimulator({ port, trustUnknownOriginals: true })).url}`);
  });

program
  .command('try-sandbox')
  .description("send a few test e-CF to DGII's sandbox (testecf) and print its answers")
  .requiredOption('--to <target>', '"dgii" for the real sandbox, or the address of a simulator')
  .requiredOption('--certificate <file>', 'the .p12; its password is asked for, or read from POS_CERTIFICATE_PASSWORD')
  .requiredOption('--rnc <number>')
  .requiredOption('--legal-name <name>')
  .requiredOption('--address <address>')
  .option('--buyer <RNC>', 'whom the documents are for', SANDBOX_BUYER)
  .option('--first-number <number>', 'of each type (default: from the clock, so that runs do not repeat one)')
  .option('--all', 'send 25 documents of all ten types')
  .action(trySandbox);

function fail(error: unknown, during: string): never {
  const advice = error instanceof OperatorError ? error.message : during === 'starting' && adviceOn(error);
  if (advice) console.error(advice);
  else logError(error, during);
  process.exit(1);
}

// Node's own report would print every field of the error, which can hold a password.
process.on('uncaughtException', (error) => fail(error, 'running'));
await program.parseAsync().catch((error: unknown) => fail(error, 'starting'));
