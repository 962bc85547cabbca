import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { getPort, LOOPBACK_HOST } from '../environment';
import type { ProcessGroup } from './ProcessGroup';
import { runCommand } from './processes';

const EXPORT_DIRECTORY = 'dev/preview/dist';

/** Starts Metro for a dev entry, with live reload. */
export function startMetro(processes: ProcessGroup, entry: 'phone' | 'preview'): void {
  const port = getPort(entry === 'phone' ? 'metro' : 'preview');
  const args = [
    'expo',
    'start',
    `dev/${entry}`,
    `--port=${port}`,
    ...(entry === 'phone' ? ['--dev-client'] : []),
  ];
  processes.startService(entry, 'npx', args);
}

/** Exports the preview as static files and serves them. */
export async function startStaticPreview(): Promise<void> {
  // `expo export` accepts the project directory only as the last argument, after an option's value.
  const options = ['--no-minify', '--platform=web', '--output-dir=dist'];
  await runCommand('npx', ['expo', 'export', ...options, 'dev/preview']);
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(getPort('preview'), LOOPBACK_HOST), 'listening');
}
