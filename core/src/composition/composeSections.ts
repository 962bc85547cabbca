import type { Section, Story } from '../issue/IssueContent';
import { POST_KINDS, sectionKindSchema } from '../posts/postKinds';
import type { Language } from '../primitives';
import { groupItems } from './groupItems';

function getSectionKind({ kind, teamName }: Story): Section['kind'] {
  return kind === 'story' && teamName ? 'named' : POST_KINDS[kind].section;
}

/** The featured story comes first; events are in date order, undated ones last. */
function compareStories(first: Story, second: Story): number {
  if (first.kind !== 'event') return Number(second.isFeatured) - Number(first.isFeatured);
  if (!first.eventTime || !second.eventTime)
    return second.eventTime.length - first.eventTime.length;
  return first.eventTime.localeCompare(second.eventTime);
}

function composeTeamSections(stories: Story[], language: Language): Section[] {
  return [...groupItems(stories, (story) => story.teamName)]
    .map(([name, teamStories]): Section => ({ kind: 'named', name, stories: teamStories }))
    .sort((first, second) => first.name.localeCompare(second.name, language, { numeric: true }));
}

/** Returns the non-empty sections in the order of `sectionKindSchema`, with one section for each team. */
export function composeSections(stories: Story[], language: Language): Section[] {
  const storiesByKind = groupItems(stories, getSectionKind);
  return sectionKindSchema.options.flatMap((kind) => {
    const sectionStories = storiesByKind.get(kind);
    if (!sectionStories) return [];
    if (kind === 'named') return composeTeamSections(sectionStories, language);
    return [{ kind, name: '', stories: sectionStories.sort(compareStories) }];
  });
}
