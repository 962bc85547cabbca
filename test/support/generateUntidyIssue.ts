import { createStory } from '@inkfold/core/issue/createIssueContent';
import type { IssueContent, Story } from '@inkfold/core/issue/IssueContent';
import { createRandom, type Random } from '@inkfold/core/random';

import { createPhoto } from './createFullIssue';
import { pickItem } from './generateIssue';
import { createWeek } from './layoutWeek';

const SENTENCE = 'The men came on Monday and drank forty cups of tea before they left. ';

/** Each list marker is a dash, so that the letters and digits of a body are exactly what prints. */
const BODIES = [
  '',
  'more',
  'best trip everrr 🎉🎉',
  'Boiler broke again. Plumber says Thursday.',
  'Hi everyone! We finally moved into the new house and the garden came with a tenant.',
  'so we went up the hill on saturday and it rained the whole time but the kids didnt care at all',
  'Dear all,\n\nthe roof is finally finished. The men came on Monday and\nleft on Thursday, and in between they drank forty cups of\ntea.\n\nLove,\nOpa',
  'Bring:\n- sleeping bag, the warm one and not the one with the broken zip\n- torch\n\n*Do not* forget _boots_',
  'The frost is on the window,\nThe kettle is on the stove,\nAnd somewhere in the garden\nThere lies my other glove.',
  'Team\tP\tPts\nAshby Rovers\t12\t28\nMelton Town\t12\t26',
  'Uncle Peter died on Tuesday. He was 79 and it was peaceful.',
  SENTENCE.repeat(4),
  `${SENTENCE.repeat(6)}\n\n${SENTENCE.repeat(2)}\n\n${SENTENCE.repeat(14)}`,
];
const CAPTIONS = ['', '', 'Tom would not go near the edge.', SENTENCE + SENTENCE.slice(0, 40)];
const PHOTO_SIZES = [
  [1600, 1200],
  [1600, 1067],
  [1200, 1600],
  [640, 480],
  [180, 240],
  [1600, 300],
] as const;
const AUTHORS = ['Ann', 'Ben', 'Győző'];

function generatePost(id: string, photoCount: number, getRandom: Random): Story {
  const authorName = pickItem(AUTHORS, getRandom);
  const hasCaptions = getRandom() < 0.4;
  const photos = Array.from({ length: photoCount }, (_, index) => {
    const [width, height] = pickItem(PHOTO_SIZES, getRandom, 2);
    return createPhoto(`${id}-${index}`, width, height);
  });
  return createStory({
    id,
    kind: pickItem(['story', 'photo', 'serious', 'recipe'] as const, getRandom, 4),
    authorId: authorName,
    authorName,
    headline: pickItem(['', '', 'Back From Our Trip'], getRandom),
    body: pickItem(BODIES, getRandom).trim(),
    photos,
    captions: photos.map(() => (hasCaptions ? pickItem(CAPTIONS, getRandom) : '')),
    teamName: pickItem(['', 'Juniors', 'Veterans'], getRandom, 4),
  });
}

/** Returns one post, or now and then the two or three posts of a picture story. */
function generatePosts(id: string, getRandom: Random): Story[] {
  if (getRandom() > 0.12) {
    return [generatePost(id, pickItem([0, 0, 0, 1, 1, 1, 2, 3, 4, 6], getRandom), getRandom)];
  }
  const first = { ...generatePost(id, 6, getRandom), seriesId: id };
  const laterParts = pickItem([[1], [5], [6, 3]], getRandom).map((photoCount, index) => {
    const { photos, captions } = generatePost(`${id}x${index}`, photoCount, getRandom);
    const body = pickItem(['', 'last day'], getRandom);
    return { ...first, id: `${id}x${index}`, headline: '', body, photos, captions };
  });
  return [first, ...laterParts];
}

/** Returns an issue of one-liners, pasted text, serious news, captions and picture stories. */
export function generateUntidyIssue(seed: string, postCount: number): IssueContent {
  const getRandom = createRandom(seed);
  const stories = Array.from({ length: postCount }, (_, index) =>
    generatePosts(`post${index}`, getRandom),
  ).flat();
  return createWeek(stories);
}
