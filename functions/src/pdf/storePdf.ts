import { AppError, getErrorCode } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';

import type { MediaStore } from '../services/MediaStore';
import type { ContentRenderOptions } from './render/renderContent';

export const PDF_CONTENT_TYPE = 'application/pdf';

const MAX_BUILD_COUNT = 3;

export interface PdfBuild {
  key: string;
  /** Rejects with `notFound` if a removal has replaced the source parts. */
  prepare(): Promise<{ content: IssueContent } & ContentRenderOptions>;
  /** Returns false if the source has changed since `key` was derived from it. */
  isCurrent(): Promise<boolean>;
}

/**
 * Builds the PDF unless it exists. A removal during the build cannot delete a file that does not
 * exist yet, so the source is checked again afterwards. Returns false if the build was stale.
 */
export async function storePdf(mediaStore: MediaStore, build: PdfBuild): Promise<boolean> {
  if (await mediaStore.hasKey(build.key)) return true;
  try {
    const { renderContent } = await import('./render/renderContent');
    const { content, ...options } = await build.prepare();
    await renderContent(
      content,
      options,
      mediaStore.createWriteStream(build.key, PDF_CONTENT_TYPE),
    );
  } catch (error) {
    if (getErrorCode(error) !== 'notFound' || (await build.isCurrent())) throw error;
    return false;
  }
  if (await build.isCurrent()) return true;
  await mediaStore.delete(build.key);
  return false;
}

/** Repeats `attempt` while it resolves with null, which means that its build was stale. */
export async function retryWhileStale<Result>(
  attempt: () => Promise<Result | null>,
): Promise<Result> {
  for (let buildCount = 0; buildCount < MAX_BUILD_COUNT; buildCount++) {
    const result = await attempt();
    if (result !== null) return result;
  }
  throw new AppError('timeout', `The source changed during each of ${MAX_BUILD_COUNT} builds`);
}
