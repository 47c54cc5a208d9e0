import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { lastSavedCodeMail } from '../features/accounts';

export const codeIn = (text) => /\b\d{4} \d{4}\b/.exec(text)?.[0];

/** Runs `ask`, and waits for the message with a code that it makes the server save for the address. */
export async function codeMailedTo(server, email, ask) {
  const outbox = join(server.settings.dataDir, 'outbox');
  await rm(outbox, { recursive: true, force: true });
  await ask();
  for (;;) {
    const mail = await lastSavedCodeMail(outbox, email);
    if (codeIn(mail?.text)) return { code: codeIn(mail.text), text: mail.text };
    await setTimeout(20);
  }
}
