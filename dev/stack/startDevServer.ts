import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import sirv from 'sirv';
import { SMTPServer } from 'smtp-server';

import { getMediaDirectory, getPort, LOOPBACK_HOST } from '../environment';

/**
 * Starts the local SMTP server, and an HTTP server for the fake media store (`/media/<key>`) and
 * for the latest sign-in code of each address (`/codes`).
 */
export async function startDevServer(
  host: string,
  onCode?: (address: string, code: string) => void,
): Promise<void> {
  const codesByAddress = new Map<string, string>();

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        const code = /\b\d{3} ?\d{3}\b/.exec(mail.text ?? '')?.[0].replace(' ', '') ?? '';
        for (const { address } of envelope.rcptTo) {
          codesByAddress.set(address, code);
          onCode?.(address, code);
        }
        callback();
      }, callback);
    },
  });

  mkdirSync(getMediaDirectory(), { recursive: true });
  const serveMedia = sirv(getMediaDirectory(), { dev: true, extensions: [] });
  const httpServer = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url === '/codes') {
      response.end(JSON.stringify(Object.fromEntries(codesByAddress)));
      return;
    }
    request.url = request.url?.replace(/^\/media/, '');
    serveMedia(request, response);
  });

  await once(smtpServer.listen(getPort('smtp'), LOOPBACK_HOST), 'listening');
  await once(httpServer.listen(getPort('devServer'), host), 'listening');
}
