import { readFileSync, writeFileSync } from 'node:fs';

import devConfig from '../../firebase.dev.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { getPort } from '../environment';
import { DEV_PROJECT_ID } from '../ports';
import type { ProcessGroup } from './ProcessGroup';
import { isRunning, requireCommand, waitUntil } from './processes';

const START_TIMEOUT_MS = 240_000;

/** The Firebase CLI reads ports only from a config file in the repository root. */
function writeConfig(host: string): string {
  const configPath = `firebase.dev.${getPort('auth')}.json`;
  const emulators = {
    ...devConfig.emulators,
    auth: { host, port: getPort('auth') },
    firestore: { host, port: getPort('firestore'), websocketPort: getPort('firestoreWebSocket') },
    functions: { host, port: getPort('functions') },
    hub: { port: getPort('hub') },
    logging: { port: getPort('logging') },
    eventarc: { port: getPort('eventarc') },
    tasks: { port: getPort('tasks') },
  };
  writeFileSync(configPath, JSON.stringify({ ...devConfig, emulators }));
  return configPath;
}

export async function startEmulators(processes: ProcessGroup, host: string): Promise<void> {
  requireCommand('java', '-version', 'Install a Java runtime, version 17 or later.');
  requireCommand(
    'firebase',
    '--version',
    'Install the Firebase CLI: npm install --global firebase-tools',
  );
  await bundleFunctions('dev/functions/index.ts', 'dev/functions/lib/index.js');
  const { child, logPath } = processes.startService('emulators', 'firebase', [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${DEV_PROJECT_ID}`,
    `--config=${writeConfig(host)}`,
    // One process for all functions: the in-memory fakes are shared and there are no cold starts.
    `--inspect-functions=${getPort('inspector')}`,
  ]);
  await waitUntil(`the emulators (see ${logPath})`, START_TIMEOUT_MS, () => {
    const log = readFileSync(logPath, 'utf8');
    if (!isRunning(child) || log.includes('Failed to load function')) {
      throw new Error(`The emulators failed to start:\n${log}`);
    }
    return log.includes('All emulators ready');
  });
}
