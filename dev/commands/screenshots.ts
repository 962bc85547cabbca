// `npm run screenshots [-- <file filter>]`: writes every screen and state to screenshots/.
import { LOOPBACK_HOST } from '../environment';
import { findChromium } from '../findChromium';
import { seedDemoData } from '../seed/seedDemoData';
import { runWithProcesses } from '../stack/ProcessGroup';
import { runCommand } from '../stack/processes';
import { startDevServer } from '../stack/startDevServer';
import { startEmulators } from '../stack/startEmulators';
import { startStaticPreview } from '../stack/startPreview';

runWithProcesses(async (processes) => {
  findChromium();
  await startDevServer(LOOPBACK_HOST);
  await Promise.all([startEmulators(processes, LOOPBACK_HOST), startStaticPreview()]);
  // Seeded here because Playwright cannot compile the server's dynamic imports.
  await seedDemoData();
  await runCommand('npx', [
    'playwright',
    'test',
    '--project=screenshots',
    ...process.argv.slice(2),
  ]);
});
