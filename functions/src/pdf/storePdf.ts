import type { Writable } from 'node:stream';

import { AppError, getErrorCode } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';

import type { FunctionServices } from '../services/FunctionServices';
import { deleteKeys, deletePdfsDurably } from '../media/deletePdfs';
import type { ContentRenderOptions } from './render/renderContent';

const MAX_BUILD_COUNT = 3;

export interface PdfBuild {
  key: string;
  /** Covers `key` and every earlier version of the same PDF. */
  prefix: string;
  /** Returns whether a key under `prefix` was built from a source that has since changed. */
  isStaleKey(key: string): boolean;
  /** Rejects with `notFound` if a removal has replaced the source parts. */
  render(openOutput: () => Writable): Promise<void>;
  /** Returns false if the source has changed since `key` was derived from it. */
  isCurrent(): Promise<boolean>;
}

/** Loads the renderer on first use, so that the other functions start quickly. */
export async function renderIssueContent(
  content: IssueContent,
  options: ContentRenderOptions,
  openOutput: () => Writable,
): Promise<void> {
  const { renderContent } = await import('./render/renderContent');
  await renderContent(content, options, openOutput());
}

/**
 * Deletes the earlier versions, and builds the PDF unless it exists. A removal during the build
 * cannot delete a file that does not exist yet, so the source is checked again afterwards. Returns
 * false if the build was stale.
 */
export async function storePdf(services: FunctionServices, build: PdfBuild): Promise<boolean> {
  const { mediaStore } = services;
  const storedKeys = await mediaStore.listKeys(build.prefix);
  await deleteKeys(mediaStore, storedKeys.filter(build.isStaleKey));
  if (storedKeys.includes(build.key)) return true;
  try {
    await build.render(() => mediaStore.createWriteStream(build.key, 'application/pdf'));
  } catch (error) {
    if (getErrorCode(error) !== 'notFound' || (await build.isCurrent())) throw error;
    return false;
  }
  if (await build.isCurrent()) return true;
  await deletePdfsDurably(services, build.key);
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
