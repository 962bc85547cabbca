// `npm run emulators`: the backend alone, without seed data, for running single test files.
import { LOOPBACK_HOST } from '../environment';
import { runWithProcesses, waitForInterrupt } from '../stack/ProcessGroup';
import { startDevServer } from '../stack/startDevServer';
import { startEmulators } from '../stack/startEmulators';

runWithProcesses(async (processes) => {
  await startDevServer(LOOPBACK_HOST);
  await startEmulators(processes, LOOPBACK_HOST);
  console.log('The emulators are ready.');
  await waitForInterrupt();
});
