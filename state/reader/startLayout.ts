import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import { layoutPages, resolvePageReferences } from '@inkfold/core/typesetting/layoutPages';
import type { Page } from '@inkfold/core/typesetting/Page';

import type { Unsubscribe } from '@/services/Unsubscribe';

/** Half a frame at 60 Hz. A slice ends with the first page that exceeds it. */
const SLICE_DURATION_MS = 8;

/** The pages that have been laid out so far, with the input that they come from. */
export interface PageLayout {
  content: IssueContent;
  options: LayoutOptions;
  pages: Page[];
  isComplete: boolean;
}

interface LayoutObserver {
  onProgress(layout: PageLayout): void;
  onError(error: unknown): void;
}

/** Lays out the first page at once, and the others in short slices between frames. */
export function startLayout(
  content: IssueContent,
  options: LayoutOptions,
  { onProgress, onError }: LayoutObserver,
): Unsubscribe {
  const generator = layoutPages(content, options);
  const pages: Page[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Returns true after the last page. */
  function appendPages(durationMs: number): boolean {
    const endTime = performance.now() + durationMs;
    do {
      const result = generator.next();
      if (result.done) return true;
      pages.push(result.value);
    } while (performance.now() < endTime);
    return false;
  }

  function runSlice(durationMs: number): void {
    try {
      const isComplete = appendPages(durationMs);
      if (!isComplete) timer = setTimeout(() => runSlice(SLICE_DURATION_MS), 0);
      const currentPages = isComplete ? resolvePageReferences(pages) : [...pages];
      onProgress({ content, options, pages: currentPages, isComplete });
    } catch (error) {
      onError(error);
    }
  }

  runSlice(0);
  return () => clearTimeout(timer);
}
