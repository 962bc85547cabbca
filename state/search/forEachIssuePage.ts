import type { Issue } from '@inkfold/core/documents/issue';

import type { Database } from '@/services/Database';
import { getArchiveSpec } from '@/services/queries/issueSources';

const PAGE_SIZE = 24;

/**
 * Reads the documents of the issues with `numbers`, which are in descending order, and calls
 * `handlePage` for each page of them. It stops early once `signal` is aborted.
 */
export async function forEachIssuePage(
  database: Database,
  { circleId, numbers, signal }: { circleId: string; numbers: number[]; signal?: AbortSignal },
  handlePage: (issues: Issue[]) => Promise<void> | void,
): Promise<void> {
  let pendingNumbers = numbers;
  while (pendingNumbers[0] !== undefined && !signal?.aborted) {
    const issues = await database.listDocuments({
      ...getArchiveSpec(circleId, pendingNumbers[0] + 1),
      limit: Math.min(PAGE_SIZE, pendingNumbers.length),
    });
    await handlePage(issues.filter(({ number }) => pendingNumbers.includes(number ?? 0)));
    const lowestNumber = issues.at(-1)?.number ?? 0;
    pendingNumbers = pendingNumbers.filter((number) => number < lowestNumber);
  }
}
