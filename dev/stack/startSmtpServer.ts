import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getMailDirectory, getPort, LOOPBACK_HOST } from '../environment';

export interface ReceivedMail {
  address: string;
  subject: string;
  /** The sign-in code, if the mail carries one. */
  code: string | null;
  /** Holds `mail.eml`, and its parts as `mail.html`, `mail.txt` and the attachments. */
  directory: string;
}

async function saveMail(source: Buffer): Promise<Omit<ReceivedMail, 'address'>> {
  const { subject = '', html, text, attachments } = await simpleParser(source);
  const directory = path.join(getMailDirectory(), `${Date.now()}-${randomUUID().slice(0, 8)}`);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'mail.eml'), source);
  await writeFile(path.join(directory, 'mail.html'), html || '');
  await writeFile(path.join(directory, 'mail.txt'), text ?? '');
  for (const { filename = 'attachment', content } of attachments) {
    await writeFile(path.join(directory, path.basename(filename)), content);
  }
  return { subject, code: /^\d{6}\b/.exec(subject)?.[0] ?? null, directory };
}

/** Accepts every mail and saves it. The mails of an earlier run are deleted. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => void): Promise<void> {
  await rm(getMailDirectory(), { recursive: true, force: true });
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(saveMail)
        .then((mail) => {
          for (const { address } of envelope.rcptTo) onMail({ ...mail, address });
          callback();
        }, callback);
    },
  });
  await once(smtpServer.listen(getPort('smtp'), LOOPBACK_HOST), 'listening');
}
