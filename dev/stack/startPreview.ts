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
  await runCommand('npx', ['expo', 'export', 'dev/preview', '--platform=web', '--no-minify']);
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(getPort('preview'), LOOPBACK_HOST), 'listening');
}
