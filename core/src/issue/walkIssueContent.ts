import { pick } from 'es-toolkit/object/pick';

import type { ReportTargetType } from '../documents/report';
import type { Photo } from '../primitives';
import { filterCrosswordClues } from '../puzzles/filterCrosswordClues';
import { filterQuizQuestions } from '../puzzles/filterQuizQuestions';
import type { CrosswordClue } from '../puzzles/puzzleSchemas';
import { createStory } from './createIssueContent';
import {
  listStories,
  type CalendarEntry,
  type FixtureEntry,
  type IssueContent,
  type LetterGroup,
  type Message,
  type Story,
  type WeeklyQuestion,
} from './IssueContent';

type MessageType = Exclude<ReportTargetType, 'post'>;

/** `heading` is the headline or the question that a message responds to; empty for a question and a fixture. */
export type PrintedItem =
  (Story & { type: 'post' }) | (Message & { type: MessageType; heading: string });

/** Text or photos in an issue. `type` and `id` name the document that they come from. */
export interface IssueItem {
  type: ReportTargetType | 'heart' | 'circlePhoto' | 'portrait';
  id: string;
  /** Empty if the item belongs to no user. */
  authorId: string;
  photos?: Photo[];
  /** Absent where the issue only quotes the document. */
  printedItem?: PrintedItem;
}

/**
 * `anonymize` is `remove`, and also replaces an id that contains `authorId`. `hide` is `remove`,
 * and also sets `isHidden` unless the item was removed already.
 */
type Action = 'keep' | 'remove' | 'anonymize' | 'hide';
type Visitor = (item: IssueItem) => Action;

function getRemovalFlags(action: Action, { isRemoved }: { isRemoved: boolean }) {
  return { isRemoved: true, ...(action === 'hide' && !isRemoved && { isHidden: true }) };
}

/** The fields that hold nothing that a user can remove. */
const UNATTRIBUTED_FIELDS = [
  'schemaVersion',
  'edition',
  'title',
  'number',
  'date',
  'intervalWeekCount',
  'language',
  'circleKind',
  'style',
  'accentColor',
  'poll',
  'weather',
  'almanac',
  'sudoku',
] as const;

function walkPortrait<Item extends Story | Message>(item: Item, visit: Visitor): Item {
  const { portrait, authorId } = item;
  if (!portrait) return item;
  const action = visit({ type: 'portrait', id: portrait.key, authorId, photos: [portrait] });
  return action === 'keep' ? item : { ...item, portrait: undefined };
}

function walkStory(story: Story, visit: Visitor): Story {
  const { id, authorId, kind, photos } = story;
  const printedItem = { ...story, type: 'post' } as const;
  const action = visit({ type: 'post', id, authorId, photos, printedItem });
  if (action === 'keep') return walkPortrait(story, visit);
  return createStory({ id, kind, ...getRemovalFlags(action, story) });
}

/** The fixtures box names no author. */
function createFixtureItem({ id, authorId, teamName, title, location }: FixtureEntry): IssueItem {
  const text = [teamName, title, location].filter(Boolean).join(' · ');
  const item = { type: 'event', id, authorId } as const;
  return { ...item, printedItem: { ...item, authorName: '', isRemoved: false, heading: '', text } };
}

function walkLetterSubject(group: LetterGroup, visit: Visitor) {
  const action = visit({ type: 'post', id: group.postId, authorId: group.authorId });
  return action === 'keep'
    ? pick(group, ['authorId', 'headline', 'isRemoved'])
    : { authorId: '', headline: '', ...getRemovalFlags(action, group) };
}

function createMessageWalker(type: MessageType, heading: string, visit: Visitor) {
  return (message: Message, index: number): Message => {
    const { id, authorId } = message;
    const action = visit({ type, id, authorId, printedItem: { ...message, type, heading } });
    if (action === 'keep') return walkPortrait(message, visit);
    // An answer's id ends in its author's user id, which must not outlive the account.
    const removedId = action === 'anonymize' ? id.replace(authorId, `removed-${index}`) : id;
    return {
      id: removedId,
      authorId: '',
      authorName: '',
      text: '',
      ...getRemovalFlags(action, message),
    };
  };
}

/**
 * Calls `visit` for each item in reading order, and returns `content` without the items that it
 * rejects. Stories, letters, answers and questions become "removed" entries; the rest is dropped.
 *
 * No container of items is spread into the result, so a field that is added to `IssueContent`
 * fails to compile until it is handled here.
 */
export function walkIssueContent(content: IssueContent, visit: Visitor): Required<IssueContent> {
  const { keepsake, weeklyQuestion, holiday, recall } = content;
  const authorIdsByPostId = new Map(listStories(content).map(({ id, authorId }) => [id, authorId]));

  const isKept = (item: IssueItem) => visit(item) === 'keep';
  const isEventKept = ({ id, authorId }: { id: string; authorId: string }) =>
    isKept({ type: 'event', id, authorId });
  const isQuoteKept = (quote: { postId: string; authorId: string; photo?: Photo | null }) =>
    isKept({
      type: 'post',
      id: quote.postId,
      authorId: quote.authorId,
      photos: quote.photo ? [quote.photo] : [],
    });
  const walkCirclePhoto = (photo: Photo | null) =>
    photo && isKept({ type: 'circlePhoto', id: photo.key, authorId: '', photos: [photo] })
      ? photo
      : null;

  function isCalendarEntryKept({ id, authorId, isPost }: CalendarEntry): boolean {
    if (isPost) return isQuoteKept({ postId: id, authorId });
    // A profile's birthday has the member's id. It is no event, so it is removed only with the member.
    return isEventKept({ id: id === authorId ? '' : id, authorId });
  }

  function walkWeeklyQuestion(question: WeeklyQuestion): WeeklyQuestion {
    const { authorId, text } = question;
    // The question of the week has no id, so it is removed only with its author.
    const action = visit({ type: 'question', id: '', authorId });
    const answers = question.answers.map(createMessageWalker('answer', text, visit));
    if (action === 'keep') return { ...question, answers };
    return { authorId: '', text: '', ...(action === 'hide' && { isHidden: true }), answers };
  }

  const isPostKept = (postId: string) =>
    isQuoteKept({ postId, authorId: authorIdsByPostId.get(postId) ?? '' });
  const isClueKept = (clue: CrosswordClue) =>
    isQuoteKept(clue) && (!clue.source || isKept(clue.source));

  function walkCrossword(): Pick<IssueContent, 'crossword' | 'crosswordOmission'> {
    const crossword = filterCrosswordClues(content.crossword, isClueKept);
    const isRemoved = content.crossword && !crossword;
    return { crossword, crosswordOmission: isRemoved ? 'removed' : content.crosswordOmission };
  }

  return {
    ...pick(content, UNATTRIBUTED_FIELDS),
    logo: walkCirclePhoto(content.logo),
    keepsake: keepsake && {
      ...pick(keepsake, ['occasion', 'honoree', 'dedication']),
      coverPhoto: walkCirclePhoto(keepsake.coverPhoto),
    },
    lead: content.lead && walkStory(content.lead, visit),
    sections: content.sections.map(({ kind, name, stories }) => ({
      kind,
      name,
      stories: stories.map((story) => walkStory(story, visit)),
    })),
    letterGroups: content.letterGroups.map((group) => ({
      ...pick(group, ['postId', 'heartCount']),
      ...walkLetterSubject(group, visit),
      // A heart has no id, so it is removed only with its sender.
      hearts: group.hearts.filter(({ authorId }) => isKept({ type: 'heart', id: '', authorId })),
      letters: group.letters.map(createMessageWalker('letter', group.headline, visit)),
    })),
    weeklyQuestion: weeklyQuestion && walkWeeklyQuestion(weeklyQuestion),
    extraQuestions: content.extraQuestions.map(walkWeeklyQuestion),
    leadershipQuestions: content.leadershipQuestions.map((question, index) => ({
      ...createMessageWalker('question', '', visit)(question, index),
      audience: question.audience,
      answers: question.answers.map(createMessageWalker('answer', question.text, visit)),
    })),
    calendar: content.calendar.filter(isCalendarEntryKept),
    fixtures: content.fixtures.filter((fixture) => isKept(createFixtureItem(fixture))),
    holiday: !holiday?.event || isEventKept(holiday.event) ? holiday : null,
    recall: recall && isQuoteKept(recall) ? recall : null,
    ...walkCrossword(),
    previousCrossword: filterCrosswordClues(content.previousCrossword, isClueKept),
    quiz: filterQuizQuestions(content.quiz, isPostKept, isKept),
  };
}

export function listIssueItems(content: IssueContent): IssueItem[] {
  const items: IssueItem[] = [];
  walkIssueContent(content, (item) => {
    items.push(item);
    return 'keep';
  });
  return items;
}
