import { composeSections } from '@inkfold/core/composition/composeSections';
import { createIssueContent, createStory } from '@inkfold/core/issue/createIssueContent';
import type { IssueContent, Story } from '@inkfold/core/issue/IssueContent';
import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import { layoutAllPages } from '@inkfold/core/typesetting/layoutPages';
import type { Page } from '@inkfold/core/typesetting/Page';

export const A4 = { medium: 'print', paperSize: 'a4' } as const;
/** The areas between the reader's bars on phones of 390 by 844 and 320 by 568 points. */
export const PHONE = {
  medium: 'screen',
  width: 390,
  height: 650,
  textScale: 1,
  pixelRatio: 3,
} as const;
export const SMALL_PHONE = { ...PHONE, width: 320, height: 440, pixelRatio: 2 } as const;

export function createPost(id: string, fields: Partial<Story>): Story {
  return createStory({ id, authorName: 'Ann', ...fields });
}

/** Returns an issue of `stories` alone. The first that is not serious news leads. */
export function createWeek(stories: Story[], fields: Partial<IssueContent> = {}): IssueContent {
  const lead = stories.find(({ kind }) => kind !== 'serious') ?? null;
  return createIssueContent({
    title: 'Home Times',
    number: 12,
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    lead,
    sections: composeSections(
      stories.filter((story) => story !== lead),
      'en',
    ),
    ...fields,
  });
}

export function layoutWeek(
  stories: Story[],
  geometry: LayoutOptions['geometry'] = A4,
  fields: Partial<IssueContent> = {},
): Page[] {
  return layoutAllPages(createWeek(stories, fields), { geometry });
}

export function findParagraph(pages: Page[], passageId: string) {
  return pages
    .flatMap((page) => page.paragraphs)
    .find((paragraph) => paragraph.passageId === passageId);
}

export function listTargets(pages: Page[]) {
  return pages.flatMap((page) => page.regions.map((region) => region.target));
}
