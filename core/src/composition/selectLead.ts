import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { isEditorRole } from '../documents/membership';
import type { Story } from '../issue/IssueContent';
import { isBareResult } from '../posts/matchResult';
import { POST_KINDS } from '../posts/postKinds';
import { detectSeriousNews } from '../posts/seriousNews';
import { splitPost } from '../text/splitPost';
import type { CompositionInput } from './CompositionInput';

/** For this many issues after an author's lead, `getCooldown` lowers the author's rank. */
const LEAD_COOLDOWN_ISSUE_COUNT = 4;
/** In a story's size, a photo counts as this many characters. */
const PHOTO_CHARACTER_COUNT = 200;

/** Of several pinned posts, the last submitted wins. */
function findPinnedStory(
  stories: Story[],
  { posts, members }: CompositionInput,
): Story | undefined {
  const pinnedIds = new Set(
    posts
      .filter((post) => post.isPinned && isEditorRole(members.get(post.authorId)?.role ?? 'member'))
      .map((post) => post.id),
  );
  return stories
    .filter((story) => pinnedIds.has(story.id) && [story.id, ''].includes(story.seriesId))
    .pop();
}

function getUrgencyRank(story: Story): number {
  return detectSeriousNews(story) === 'death' ? 0 : 1;
}

/** Returns 0 for a preferred kind with a photo and 1 without, then 2 and 3 for the other kinds. */
function getTier({ kind, photos }: Story): number {
  return (POST_KINDS[kind].isLeadPreferred ? 0 : 2) + (photos.length > 0 ? 0 : 1);
}

function getSize(story: Story): number {
  return story.headline.length + story.body.length + story.photos.length * PHOTO_CHARACTER_COUNT;
}

/**
 * An author's posts print in the order written, so only the first of a section can lead. A bare
 * result leads only if nothing else can.
 */
function listLeadCandidates(stories: Story[]): Story[] {
  const [bareResults, otherStories] = partition(stories, isBareResult);
  return uniqBy(
    otherStories.length > 0 ? otherStories : bareResults,
    ({ authorId, kind }) => `${authorId}/${kind}`,
  );
}

/** Returns the stories that share the lowest rank. Calls `getRank` once a story. */
function selectLowest(stories: Story[], getRank: (story: Story) => number): Story[] {
  const ranks = stories.map(getRank);
  const minRank = Math.min(...ranks);
  return stories.filter((_story, index) => ranks[index] === minRank);
}

/**
 * Returns an editor's pinned post, else a story that reports a death, else the first by tier, then
 * cooldown, then whether it has a headline, then size. Posts of the kind `serious` print above the lead.
 */
export function selectLead(allStories: Story[], input: CompositionInput): Story | null {
  const stories = allStories.filter(({ kind }) => kind !== 'serious');
  const pinnedStory = findPinnedStory(stories, input);
  if (pinnedStory) return pinnedStory;

  function getCooldown({ authorId }: Story): number {
    const lastNumber = input.history.leadIssueNumbers[authorId] ?? -Infinity;
    return Math.max(0, lastNumber + LEAD_COOLDOWN_ISSUE_COUNT + 1 - input.number);
  }
  let finalists = listLeadCandidates(stories);
  for (const getRank of [getUrgencyRank, getTier, getCooldown]) {
    finalists = selectLowest(finalists, getRank);
  }
  finalists.sort((first, second) => getSize(second) - getSize(first));
  const hasHeadline = (story: Story) => splitPost(story, input.circle.language).headline !== null;
  return finalists.find(hasHeadline) ?? finalists[0] ?? null;
}
