import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs `action` with a new directory, and deletes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkfold-'));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
