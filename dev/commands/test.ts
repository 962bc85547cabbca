// `npm test`: every test, and the check that each query has its index.
import { availableParallelism } from 'node:os';

import { checkIndexes } from '../../scripts/checkIndexes';
import { LOOPBACK_HOST } from '../environment';
import { findChromium } from '../findChromium';
import { DEV_PROJECT_ID } from '../ports';
import { runWithProcesses } from '../stack/ProcessGroup';
import { requireCommand, runCommand } from '../stack/processes';
import { startDevServer } from '../stack/startDevServer';
import { startEmulators } from '../stack/startEmulators';
import { startStaticPreview } from '../stack/startPreview';

const WORKER_COUNT = Math.min(4, availableParallelism());

function runJest(...projects: string[]): Promise<void> {
  return runCommand('npx', [
    'jest',
    `--maxWorkers=${WORKER_COUNT}`,
    '--selectProjects',
    ...projects,
  ]);
}

runWithProcesses(async (processes) => {
  findChromium();
  requireCommand('pdftotext', '-v', 'Install Poppler (poppler-utils).');
  await runJest('unit', 'app');

  await startDevServer(LOOPBACK_HOST);
  await startEmulators(processes, LOOPBACK_HOST);
  await runJest('emulator');

  await startStaticPreview();
  await runCommand('npx', ['playwright', 'test', '--project=e2e']);

  const workerProjectIds = Array.from(
    { length: WORKER_COUNT },
    (_, index) => `${DEV_PROJECT_ID}-test-${index + 1}`,
  );
  await checkIndexes([DEV_PROJECT_ID, ...workerProjectIds]);
});
