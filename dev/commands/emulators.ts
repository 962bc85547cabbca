// `npm run emulators`: the backend, without demo data, for running single
// test files. `-- --preview` adds the live preview.
import { LOOPBACK_HOST } from '../environment';
import { runWithProcesses, waitForInterrupt } from '../stack/ProcessGroup';
import { startDevServer } from '../stack/startDevServer';
import { startEmulators } from '../stack/startEmulators';
import { startMetro } from '../stack/startPreview';

runWithProcesses(async (processes) => {
  await startDevServer(LOOPBACK_HOST);
  if (process.argv.includes('--preview')) startMetro(processes, 'preview');
  await startEmulators(processes, LOOPBACK_HOST);
  console.log('The emulators are ready.');
  await waitForInterrupt();
});
