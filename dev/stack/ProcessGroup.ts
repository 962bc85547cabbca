import type { ChildProcess } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';

import { applyLocalEnvironment, getMediaDirectory, getPort } from '../environment';
import { startProcess, stopProcess } from './processes';

const LOG_DIRECTORY = '.dev-data/logs';

/** Owns the background processes of one command. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];

  startService(
    name: string,
    command: string,
    args: string[],
  ): { child: ChildProcess; logPath: string } {
    const logPath = `${LOG_DIRECTORY}/${name}-${getPort('auth')}.log`;
    const child = startProcess(command, args, logPath);
    this.children.push(child);
    return { child, logPath };
  }

  async exit(exitCode: number): Promise<never> {
    await Promise.all(this.children.splice(0).map(stopProcess));
    process.exit(exitCode);
  }
}

/** Runs `main`, and stops its services when it returns, throws or is interrupted. */
export function runWithProcesses(main: (processes: ProcessGroup) => Promise<void>): void {
  applyLocalEnvironment();
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  rmSync(getMediaDirectory(), { recursive: true, force: true });
  const processes = new ProcessGroup();
  let exitPromise: Promise<never> | undefined;
  const exitOnce = (exitCode: number) => (exitPromise ??= processes.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitOnce(130));
  main(processes).then(
    () => exitOnce(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return exitOnce(1);
    },
  );
}

/** Never resolves, so that the services run until a signal stops them. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => {});
}
