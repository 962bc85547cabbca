/* eslint-disable @typescript-eslint/no-require-imports -- These screens import the typesetter, which no start-up needs. */
import { createElement, type ComponentType } from 'react';

import type * as PostPreview from '../newsroom/PostPreviewScreen';
import type * as MyPaper from '../reader/MyPaperScreen';
import type * as Reader from '../reader/ReaderScreen';
import type * as SampleIssue from '../reader/SampleIssueScreen';

/** Returns a screen whose module is evaluated on its first render. Unlike `lazy`, it shows no fallback. */
function deferScreen<Props extends object>(loadScreen: () => ComponentType<Props>) {
  return function DeferredScreen(props: Props) {
    return createElement(loadScreen(), props);
  };
}

export const ReaderScreen = deferScreen(
  () => (require('../reader/ReaderScreen') as typeof Reader).ReaderScreen,
);
export const MyPaperScreen = deferScreen(
  () => (require('../reader/MyPaperScreen') as typeof MyPaper).MyPaperScreen,
);
export const SampleIssueScreen = deferScreen(
  () => (require('../reader/SampleIssueScreen') as typeof SampleIssue).SampleIssueScreen,
);
export const PostPreviewScreen = deferScreen(
  () => (require('../newsroom/PostPreviewScreen') as typeof PostPreview).PostPreviewScreen,
);
