import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';

export interface Message {
  messageId: string;
  senderName: string;
  to: string;
  subject: string;
  text: string;
  attachment?: { filename: string; content: Buffer };
}

export interface Mailer {
  /** Throws when the message did not leave for any other reason than its address. */
  send(message: Message): Promise<'sent' | 'saved' | 'undeliverable'>;
}

const TIMEOUT_MS = 30_000;

const toMail = ({ senderName, attachment, ...message }: Message, address: string) => ({
  ...message,
  from: { name: senderName, address },
  attachments: attachment ? [attachment] : [],
});

/** Writes each message to the folder as an .eml file, which any mail program opens. */
export function folderMailer(folder: string): Mailer {
  const composer = createTransport({ streamTransport: true, buffer: true });
  return {
    async send(message) {
      const composed = await composer.sendMail(toMail(message, 'recibos@localhost'));
      // A message may hold a code that signs someone in.
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, `${message.messageId.replace(/[^\w.-]/g, '')}.eml`), composed.message as Buffer);
      return 'saved';
    },
  };
}

/** A 5.7.x reply is about us, such as relaying denied, and says nothing of the address. */
function refusesAddress({
  command,
  responseCode,
  response,
}: {
  command?: string;
  responseCode?: number;
  response?: string;
}): boolean {
  return command === 'RCPT TO' && [550, 551, 553].includes(responseCode ?? 0) && !/\b5\.7\.\d/.test(response ?? '');
}

/** Left to itself, the library sends the password in the clear to a server that seems not to offer STARTTLS. */
export function mustEncrypt(url: string): boolean {
  const { username, hostname } = new URL(url);
  return username !== '' && !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    ...(mustEncrypt(url) && { requireTLS: true }),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: (message) =>
      transport.sendMail(toMail(message, from)).then(
        () => 'sent' as const,
        (error: Error & { command?: string }) =>
          refusesAddress(error) ? ('undeliverable' as const) : Promise.reject(error),
      ),
  };
}
