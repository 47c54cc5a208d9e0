import { join } from 'node:path';
import { CODE_RULES, field } from '@pos/core';
import { digitsOf, issueSignInCode, lastSavedCodeMail, spaced } from '../features/accounts';
import { FolderInUse } from '../store/folder-lock';
import { checkKey } from '../store/installation';
import { OperatorError } from '../store/operator-error';
import { openStore, type Store } from '../store/store';
import { userIdOf } from './accounts';
import { logError } from './log';
import { storeOptions } from './settings';

function newCode({ db, key }: Store, email: string): Promise<string> {
  return db.transaction(async (tx) => {
    const userId = await userIdOf(tx, email);
    const installation = await tx.selectFrom('installation').selectAll().executeTakeFirst();
    if (installation) checkKey(installation, key);
    const digits = spaced(digitsOf(key, await issueSignInCode(tx, userId, null, new Date())));
    return `Code for ${email}: ${digits}\nIt works once, for ${CODE_RULES.signInMinutes} minutes, on any device.`;
  });
}

async function savedCode(dataDir: string, email: string): Promise<string> {
  const mail = await lastSavedCodeMail(join(dataDir, 'outbox'), field.email.safeParse(email).data ?? '');
  const advice = 'ask for a code on the sign-in screen, and run this again';
  if (!mail) {
    throw new OperatorError(
      `The running server has saved no code for ${email}. Have them ${advice}. ` +
        'If the server has a mail server, it saves none: stop it to make a code here.',
    );
  }
  const minutes = Math.round((Date.now() - mail.savedAt.getTime()) / 60_000);
  return `The last message for ${email}, saved ${minutes} min ago. If its code is spent, have them ${advice}.\n\n${mail.text}`;
}

/** Makes a code; or, while a server holds the embedded database, shows the last one that it saved in place of mailing. */
export async function giveCode(flags: { email: string; data?: string }): Promise<void> {
  const options = storeOptions(flags);
  const store = await openStore(options, (error) => logError(error, 'a database connection')).catch((error: unknown) =>
    error instanceof FolderInUse ? undefined : Promise.reject(error),
  );
  console.log(
    await (store ? newCode(store, flags.email).finally(store.close) : savedCode(options.dataDir, flags.email)),
  );
}
