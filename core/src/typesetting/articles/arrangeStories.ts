import { partition } from 'es-toolkit/array/partition';

import type { IssueContent, Section, Story } from '../../issue/IssueContent';

/** An issue's stories where they print. Each is in exactly one of the fields. */
export interface ArrangedStories {
  /** Serious news, which opens the front page. */
  notices: Story[];
  /** The lead, followed by the other parts of its picture story. */
  leadStories: Story[];
  /** Removed stories that would have opened the front page. */
  removedStories: Story[];
  sections: Section[];
}

/** If the lead was removed, the first remaining story takes its place. */
function findLead({ lead, sections }: IssueContent): Story | undefined {
  if (!lead) return undefined;
  const candidates = [lead, ...sections.flatMap((section) => section.stories)];
  return candidates.find((story) => !story.isRemoved && story.kind !== 'serious');
}

export function arrangeStories(content: IssueContent): ArrangedStories {
  const { lead: storedLead } = content;
  const lead = findLead(content);
  const allStories = [
    ...(storedLead ? [storedLead] : []),
    ...content.sections.flatMap((section) => section.stories),
  ];
  const isNotice = (story: Story) => story.kind === 'serious';
  const isLeadPart = (story: Story) =>
    story === lead || (story.seriesId !== '' && story.seriesId === lead?.seriesId);
  const isOnFront = (story: Story) => story === storedLead || isNotice(story) || isLeadPart(story);
  const [removedStories, frontStories] = partition(
    allStories.filter(isOnFront),
    (story) => story.isRemoved,
  );
  const [notices, leadStories] = partition(frontStories, isNotice);
  const sections = content.sections.map((section) => ({
    ...section,
    stories: section.stories.filter((story) => !isOnFront(story)),
  }));
  return { notices, leadStories, removedStories, sections };
}
