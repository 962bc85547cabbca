import { createIssueContent, createStory } from '@inkfold/core/issue/createIssueContent';
import type { IssueContent, Story } from '@inkfold/core/issue/IssueContent';
import type { Language } from '@inkfold/core/primitives';
import { createRandom, type Random } from '@inkfold/core/random';

import { createPhoto, createSection } from './createFullIssue';

const VOCABULARIES: Record<Language, string[]> = {
  en: 'the and we to a of in was it on for with at our she they had but after that this from were very when finally everyone together because little about again afternoon yesterday beautiful remembered celebrated neighbours unfortunately surprised birthday morning decided discovered through straight garden school kitchen mountain holiday market window bicycle grandmother'.split(
    ' ',
  ),
  de: 'die und der wir in das mit ist auf den es ein im zu hat war für sich nicht auch aber nach alle dann schon endlich zusammen wieder gestern Nachmittag wunderschön gefeiert Nachbarn überrascht Geburtstag natürlich beschlossen entdeckt eigentlich Gespräch anschließend Großeltern wahrscheinlich Schwimmbad Kindergartenfest Straße'.split(
    ' ',
  ),
};
const PHOTO_COUNTS = [0, 0, 0, 1, 1, 1, 1, 1, 2, 3, 4, 6];

export interface IssueShape {
  seed: string;
  postCount: number;
  language?: Language;
  /** Mixed into the text, one word in twenty. */
  extraWords?: string[];
  /** Width and height of the photos. */
  photoSizes?: [number, number][];
}

/** A `skew` above 1 favours the first items. */
export function pickItem<Item>(items: readonly Item[], getRandom: Random, skew = 1): Item {
  const item = items[Math.floor(getRandom() ** skew * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

function generateText(shape: IssueShape, minLength: number, getRandom: Random): string {
  const { language = 'en', extraWords = [] } = shape;
  let text = '';
  while (text.length < minLength) {
    const words = Array.from({ length: 3 + Math.floor(getRandom() * 10) }, () =>
      extraWords.length > 0 && getRandom() < 0.05
        ? pickItem(extraWords, getRandom)
        : pickItem(VOCABULARIES[language], getRandom, 1.6),
    );
    const sentence = words.join(' ').replace(/^[a-z]/, (letter) => letter.toUpperCase());
    text += `${sentence}.${getRandom() < 0.15 ? '\n' : ' '}`;
  }
  return text.trim();
}

function generateStory(shape: IssueShape, index: number): Story {
  const {
    seed,
    photoSizes = [
      [1600, 1200],
      [1600, 1200],
      [1200, 1600],
    ],
  } = shape;
  const getRandom = createRandom(`${seed}:${index}`);
  return createStory({
    id: `post${index}`,
    authorName: pickItem(['Anna', 'Ben', 'Győző'], getRandom),
    headline: generateText(shape, 1, getRandom)
      .slice(0, 80)
      .replace(/ ?\S*$/, ''),
    body: generateText(shape, 40 + getRandom() ** 4 * 2800, getRandom),
    photos: Array.from({ length: pickItem(PHOTO_COUNTS, getRandom) }, (_, photoIndex) =>
      createPhoto(`photo${index}-${photoIndex}`, ...pickItem(photoSizes, getRandom)),
    ),
  });
}

/** Returns an issue of generated stories. With one seed, a larger issue starts like a smaller one. */
export function generateIssue(shape: IssueShape): IssueContent {
  const [lead = null, ...stories] = Array.from({ length: shape.postCount }, (_, index) =>
    generateStory(shape, index),
  );
  return createIssueContent({
    title: 'Home Times',
    number: 1,
    date: '2027-01-10',
    language: shape.language ?? 'en',
    style: 'classic',
    lead,
    sections: [createSection('stories', stories)],
  });
}
