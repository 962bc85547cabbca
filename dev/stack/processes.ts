import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

export function requireCommand(
  command: string,
  versionFlag: string,
  installationHint: string,
): void {
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
    throw new Error(`Missing prerequisite: "${command}" is not on PATH. ${installationHint}`);
  }
}

/** Starts a service in its own process group, so that Ctrl-C reaches it once, through `stopProcess`. */
export function startProcess(command: string, args: string[], logPath: string): ChildProcess {
  const logFile = openSync(logPath, 'w');
  return spawn(command, args, { detached: true, stdio: ['ignore', logFile, logFile] });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child) || child.pid === undefined) return;
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
}

/** Runs a command in the foreground and rejects unless it exits with code 0. */
export async function runCommand(command: string, args: string[]): Promise<void> {
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  if (exitCode !== 0)
    throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}

export async function waitUntil(
  description: string,
  timeoutMs: number,
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
