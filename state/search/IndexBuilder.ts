import { joinIssueParts } from '@inkfold/core/issue/issueParts';
import { hideItems } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { listSearchDocuments } from '@inkfold/core/search/SearchDocument';
import { SearchIndex } from '@inkfold/core/search/SearchIndex';
import { delay } from 'es-toolkit/promise/delay';

import type { IssueFile, SerializedIssue } from './IssueFiles';

/** Half a frame at 60 Hz. A slice ends with the first document that exceeds it. */
const SLICE_DURATION_MS = 8;

/** Fills one reader's index in short slices, so that typing and scrolling continue. */
export class IndexBuilder {
  readonly index = new SearchIndex();
  /** The revision of each indexed issue, by its number. */
  readonly revisions = new Map<number, number>();
  private sliceEndTime = 0;

  constructor(private readonly hiddenItems: readonly RedactionTarget[]) {}

  /** Rejects, and adds nothing, if `parts` cannot be parsed. */
  async addIssue({ issue, parts }: SerializedIssue): Promise<void> {
    await this.endSliceIfDue();
    const content = hideItems(joinIssueParts(parts), this.hiddenItems);
    for (const document of listSearchDocuments(issue, content)) {
      await this.endSliceIfDue();
      this.index.addDocument(document);
    }
    this.revisions.set(issue.number ?? 0, issue.revision);
  }

  /** Returns false if an indexed issue has been revised or deleted since. */
  isSubsetOf(files: IssueFile[]): boolean {
    const indexedFiles = files.filter((file) => this.revisions.get(file.number) === file.revision);
    return indexedFiles.length === this.revisions.size;
  }

  private async endSliceIfDue(): Promise<void> {
    if (performance.now() < this.sliceEndTime) return;
    await delay(0);
    this.sliceEndTime = performance.now() + SLICE_DURATION_MS;
  }
}
