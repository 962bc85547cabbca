import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer, request as sendRequest, type RequestListener } from 'node:http';

import sirv from 'sirv';

import { getFunctionUrl } from '../callDevFunction';
import { getMediaDirectory, getPort } from '../environment';
import { startSmtpServer, type ReceivedMail } from './startSmtpServer';

/** Does what the rewrite in firebase.json does in production. */
const forwardToServeLinks: RequestListener = (request, response) => {
  const { method, headers } = request;
  const url = `${getFunctionUrl('serveLinks')}${request.url}`;
  const forwardedRequest = sendRequest(url, { method, headers }, (result) => {
    result.pipe(response.writeHead(result.statusCode ?? 502, result.headers));
  });
  forwardedRequest.on('error', (error) => response.destroy(error));
  request.pipe(forwardedRequest);
};

/**
 * Starts the local SMTP server, and an HTTP server for the fake media store (`/media/<key>`), the
 * latest sign-in code of each address (`/codes`), the saved mails (`/mails`) and, at every other
 * path, the pages of `serveLinks`.
 */
export async function startDevServer(
  host: string,
  onMail?: (mail: ReceivedMail) => void,
): Promise<void> {
  const mails: ReceivedMail[] = [];
  await startSmtpServer((mail) => {
    mails.push(mail);
    onMail?.(mail);
  });

  mkdirSync(getMediaDirectory(), { recursive: true });
  const serveMedia = sirv(getMediaDirectory(), { dev: true, extensions: [] });
  const httpServer = createServer((request, response) => {
    if (request.url === '/codes') {
      const entries = mails.flatMap(({ address, code }) => (code ? [[address, code]] : []));
      response.end(JSON.stringify(Object.fromEntries(entries)));
    } else if (request.url === '/mails') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mails));
    } else if (request.url?.startsWith('/media/')) {
      response.setHeader('Access-Control-Allow-Origin', '*');
      request.url = request.url.replace(/^\/media/, '');
      serveMedia(request, response);
    } else {
      forwardToServeLinks(request, response);
    }
  });
  await once(httpServer.listen(getPort('devServer'), host), 'listening');
}
