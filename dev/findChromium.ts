import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the setting `CHROMIUM_PATH`, or else the Chromium on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Missing prerequisite: "chromium" is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  return executablePath;
}
