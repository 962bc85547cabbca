// `npm run dev [-- --lan]`: the whole product on this machine, with demo data.
import { networkInterfaces } from 'node:os';
import { pathToFileURL } from 'node:url';

import { MINUTE_MS } from '@inkfold/core/time/durations';

import { callDevFunction } from '../callDevFunction';
import {
  getAddress,
  getDevServerOrigin,
  getMailDirectory,
  getMediaDirectory,
  getPort,
  LOOPBACK_HOST,
} from '../environment';
import { LocalBackend } from '../LocalBackend';
import { DEV_PROJECT_ID } from '../ports';
import { seedDemoData } from '../seed/seedDemoData';
import { seedDemoLinks } from '../seed/seedDemoLinks';
import { runWithProcesses, waitForInterrupt } from '../stack/ProcessGroup';
import { startDevServer } from '../stack/startDevServer';
import { startEmulators } from '../stack/startEmulators';
import { startMetro } from '../stack/startPreview';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

runWithProcesses(async (processes) => {
  // The emulators accept any caller, so they listen on the network only on request.
  const isOnLan = process.argv.includes('--lan');
  const listenHost = isOnLan ? '0.0.0.0' : LOOPBACK_HOST;
  const publicHost = isOnLan ? getLanAddress() : LOOPBACK_HOST;
  process.env.DEV_SERVER_ADDRESS = `${publicHost}:${getPort('devServer')}`;
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = publicHost;

  console.log('Starting the emulators…');
  await startDevServer(listenHost, ({ address, subject, code, directory }) =>
    console.log(
      code
        ? `Sign-in code for ${address}: ${code}`
        : `Mail to ${address}: ${subject}\n  ${pathToFileURL(directory).href}/mail.html`,
    ),
  );
  await startEmulators(processes, listenHost);
  startMetro(processes, 'phone');
  startMetro(processes, 'preview');
  console.log('Printing the demo issues…');
  const logins = await seedDemoData();
  const links = await seedDemoLinks(new LocalBackend(DEV_PROJECT_ID, getMediaDirectory()));
  setInterval(() => callDevFunction('runScheduler').catch(console.error), MINUTE_MS);

  console.log(`
Inkfold is running. Logs are in .dev-data/logs; Ctrl-C stops it and discards its data.

  Browser preview    http://${getAddress('preview')}
  Development build  http://${publicHost}:${getPort('metro')}
  Pages of links     ${getDevServerOrigin()}
  Saved mails        ${getMailDirectory()}

Sign in with any address; its code is printed here. These have papers already:
${logins.map(({ email, description }) => `  ${email.padEnd(24)} ${description}`).join('\n')}

These open in a browser, without the app:
${links.map(({ link, description }) => `  ${link}  ${description}`).join('\n')}

\`npm run dev:publish\` publishes the open issues now.
`);
  await waitForInterrupt();
});
