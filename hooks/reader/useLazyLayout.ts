import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import { useEffect, useState } from 'react';

import { startLayout, type PageLayout } from '@/state/reader/startLayout';

/** Returns the pages laid out so far. A new `content` or `options` object starts again; null waits. */
export function useLazyLayout(
  content: IssueContent,
  options: LayoutOptions | null,
): PageLayout | undefined {
  const [layout, setLayout] = useState<PageLayout>();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (options) return startLayout(content, options, { onProgress: setLayout, onError: setError });
  }, [content, options]);
  if (error) throw error;
  return layout;
}
