import { getItemKey } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import type { SearchIndex } from '@inkfold/core/search/SearchIndex';
import { throttle } from 'es-toolkit/function/throttle';
import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { getRemovalCount, type CircleRevision } from '../issues/getRemovalCount';
import type { IssueCache } from '../issues/IssueCache';
import { IndexBuilder } from './IndexBuilder';
import { IssueFiles } from './IssueFiles';
import { copyStoredIssues, indexFiles, indexMissingIssues, type IndexUpdate } from './indexSteps';

/** Each progress report makes the screen run its query again. */
const PROGRESS_INTERVAL_MS = 300;

export interface SearchScope {
  circle: CircleRevision;
  hiddenItems: readonly RedactionTarget[];
}

export interface IndexState {
  /** The `getScopeKey` of the scope that `index` is valid for. */
  scopeKey: string;
  /** It grows with `issueCount`. */
  index: SearchIndex;
  issueCount: number;
  isUpdating: boolean;
  error?: unknown;
}

/** Changes whenever an index could hold text that its reader must no longer see. */
export function getScopeKey({ circle, hiddenItems }: SearchScope): string {
  return [circle.id, getRemovalCount(circle), ...hiddenItems.map(getItemKey)].join(' ');
}

/** Keeps the text of all issues of each searched circle in files, and the last circle's index in memory. */
export class ArchiveSearch {
  readonly store = createStore<IndexState | null>(() => null);
  private current?: { circleId: string; scopeKey: string; builder: IndexBuilder };
  private update?: { scope: SearchScope; controller: AbortController };
  /** Keeps a download that started before a removal from writing after the removal's cleanup. */
  private readonly mutex = new Mutex();
  /** By circle id. One removal can revise many issues, whose requests share the next cleanup. */
  private readonly queuedCleanups = new Map<string, Promise<void>>();

  constructor(
    private readonly services: Pick<Services, 'connectivity' | 'database' | 'files'>,
    private readonly userId: string,
    private readonly issues: IssueCache,
  ) {}

  /** Indexes the issues on the phone, and then downloads the others. Failures go into `store`. */
  updateIndex(scope: SearchScope): Promise<void> {
    this.stopUpdate();
    const controller = new AbortController();
    this.update = { scope, controller };
    return this.runExclusively(() => this.runUpdate(scope, controller.signal));
  }

  stopUpdate(): void {
    this.update?.controller.abort();
    this.update = undefined;
  }

  /** Deletes each issue that has a newer revision. Reads nothing if the circle has no files. */
  deleteOutdatedIssues(circleId: string): Promise<void> {
    const cleanup = this.queuedCleanups.get(circleId) ?? this.runCleanup(circleId);
    this.queuedCleanups.set(circleId, cleanup);
    return cleanup;
  }

  /** Hands a found issue to the reader's cache, so that it opens without a connection. */
  async storeForReader(
    circleId: string,
    issue: { id: string; number: number | null },
  ): Promise<void> {
    if (this.issues.storage.getRecord(issue.id)) return;
    const files = this.getFiles(circleId);
    const file = (await files.listFiles()).find(({ number }) => number === issue.number);
    if (!file) return;
    const serialized = await files.readIssue(file);
    await this.issues.importIssue(serialized.issue, serialized.parts);
  }

  /** Stops writing and drops the index of the matching circles. The caller deletes the files. */
  evictCircles(isMatch: (circleId: string) => boolean): void {
    if (this.update && isMatch(this.update.scope.circle.id)) this.stopUpdate();
    if (!this.current || !isMatch(this.current.circleId)) return;
    this.current = undefined;
    this.store.setState(null, true);
  }

  private async runUpdate(scope: SearchScope, signal: AbortSignal): Promise<void> {
    const { connectivity, database } = this.services;
    const { id: circleId, latestIssue } = scope.circle;
    const scopeKey = getScopeKey(scope);
    let builder = new IndexBuilder(scope.hiddenItems);
    const publishState = (isUpdating: boolean, error?: unknown) => {
      if (signal.aborted) return;
      const { index, revisions } = builder;
      this.current = { circleId, scopeKey, builder };
      this.store.setState({ scopeKey, index, issueCount: revisions.size, isUpdating, error }, true);
    };
    const onProgress = throttle(() => publishState(true), PROGRESS_INTERVAL_MS, {
      edges: ['leading'],
    });
    const update: IndexUpdate = { circleId, files: this.getFiles(circleId), signal, onProgress };
    try {
      await copyStoredIssues(update, this.issues.storage);
      const issueFiles = await update.files.listFiles();
      if (this.current?.scopeKey === scopeKey && this.current.builder.isSubsetOf(issueFiles)) {
        builder = this.current.builder;
      }
      publishState(true);
      await indexFiles(update, builder, issueFiles);
      if (connectivity.isOnline()) {
        await indexMissingIssues(update, builder, {
          database,
          latestNumber: latestIssue?.number ?? 0,
        });
      }
      publishState(false);
    } catch (error) {
      publishState(false, error);
    }
  }

  private async runCleanup(circleId: string): Promise<void> {
    const deletedCount = await this.runExclusively(() => {
      this.queuedCleanups.delete(circleId);
      return this.getFiles(circleId).deleteOutdatedFiles(this.services.database);
    });
    if (deletedCount === 0) return;
    const scope = this.update?.scope;
    this.evictCircles((id) => id === circleId);
    if (scope?.circle.id === circleId) await this.updateIndex(scope);
  }

  private async runExclusively<Result>(run: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await run();
    } finally {
      this.mutex.release();
    }
  }

  private getFiles(circleId: string): IssueFiles {
    return new IssueFiles(this.services.files, this.userId, circleId);
  }
}
