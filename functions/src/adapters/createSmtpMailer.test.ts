import { once } from 'node:events';
import { createServer } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from './createSmtpMailer';

const MAIL = { to: 'anna@example.com', subject: 'Grüße', text: 'Text', html: '<p>HTML</p>' };
const FROM = 'Inkfold <post@inkfold.example>';

let server;
afterEach(() => new Promise((resolve) => server.close(resolve)));

async function createMailer(settings = {}) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return createSmtpMailer(() => ({ url, from: FROM, ...settings }));
}

function createSmtpServer(handlers) {
  const options = { authOptional: true, disabledCommands: ['STARTTLS'] };
  return new SMTPServer({ ...options, disableReverseLookup: true, ...handlers });
}

/** Sends `mail` to a new server, and returns what the server has parsed. */
async function deliverMail(mail) {
  let receivedMail;
  server = createSmtpServer({
    async onData(stream, _session, callback) {
      receivedMail = await simpleParser(stream);
      callback();
    },
  });
  const mailer = await createMailer();
  await mailer.send(mail);
  return receivedMail;
}

it('delivers the plain-text and HTML parts', async () => {
  const receivedMail = await deliverMail(MAIL);

  expect(receivedMail).toMatchObject({
    from: { value: [{ name: 'Inkfold', address: 'post@inkfold.example' }] },
    to: { text: 'anna@example.com' },
    subject: 'Grüße',
    text: 'Text',
    html: '<p>HTML</p>',
  });
});

it('keeps a line break in the subject from adding a header', async () => {
  const receivedMail = await deliverMail({ ...MAIL, subject: 'Home\r\nX-Injected: 1' });

  expect(receivedMail.headers.has('x-injected')).toBe(false);
});

it('rejects when the server refuses the recipient', async () => {
  server = createSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
  });
  const mailer = await createMailer();

  await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'EENVELOPE' });
});

it('rejects after timeoutMs when the server sends no greeting', async () => {
  server = createServer((socket) => socket.on('error', () => socket.destroy()).resume());
  const mailer = await createMailer({ timeoutMs: 100 });

  await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
