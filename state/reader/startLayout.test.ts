import { layoutAllPages } from '@inkfold/core/typesetting/layoutPages';

import { createFullIssue } from '@/test/support/createFullIssue';

import { startLayout } from './startLayout';

const OPTIONS = {
  geometry: { medium: 'screen', width: 390, height: 700, textScale: 1, pixelRatio: 3 },
};

describe('startLayout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('lays out only the first page synchronously', () => {
    const onProgress = jest.fn();

    startLayout(createFullIssue(), OPTIONS, { onProgress });

    expect(onProgress.mock.calls.map(([layout]) => layout.pages.length)).toEqual([1]);
  });

  it('ends with the same pages as a complete layout', () => {
    const onProgress = jest.fn();

    startLayout(createFullIssue(), OPTIONS, { onProgress });
    jest.runAllTimers();

    expect(onProgress.mock.lastCall[0].pages).toEqual(layoutAllPages(createFullIssue(), OPTIONS));
  });

  it('lays out nothing after it is canceled', () => {
    const onProgress = jest.fn();

    startLayout(createFullIssue(), OPTIONS, { onProgress })();
    jest.runAllTimers();

    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
