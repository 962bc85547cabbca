import { createStory } from '../issue/createIssueContent';
import {
  listStories,
  type CalendarEntry,
  type IssueContent,
  type LeadershipQuestion,
  type LetterGroup,
  type Message,
  type Story,
} from '../issue/IssueContent';
import type { CrosswordClue, Quiz } from '../puzzles/puzzleSchemas';
import { redactCrossword } from './redactCrossword';
import type { RedactionTarget } from './RedactionTarget';

type ItemType = Exclude<RedactionTarget['type'], 'author'>;

interface Matcher {
  hasAuthor(authorId: string): boolean;
  hasItem(type: ItemType, id: string, authorId: string): boolean;
}

const REMOVED_FIELDS = { authorId: '', authorName: '', text: '', isRemoved: true };

function createMatcher(targets: readonly RedactionTarget[]): Matcher {
  const keys = new Set(targets.map(({ type, id }) => `${type}:${id}`));
  const hasAuthor = (authorId: string) => keys.has(`author:${authorId}`);
  return {
    hasAuthor,
    hasItem: (type, id, authorId) => keys.has(`${type}:${id}`) || hasAuthor(authorId),
  };
}

function redactStory(story: Story, matcher: Matcher): Story {
  if (!matcher.hasItem('post', story.id, story.authorId)) return story;
  return createStory({ id: story.id, kind: story.kind, isRemoved: true });
}

function redactMessages(messages: Message[], type: ItemType, matcher: Matcher): Message[] {
  return messages.map((message, index) => {
    const { id, authorId } = message;
    if (!matcher.hasItem(type, id, authorId)) return message;
    // An answer's id ends in its author's user id, which must not outlive the account.
    const anonymousId = matcher.hasAuthor(authorId) ? id.replace(authorId, `removed-${index}`) : id;
    return { id: anonymousId, ...REMOVED_FIELDS };
  });
}

function redactLetterGroup(group: LetterGroup, matcher: Matcher): LetterGroup {
  const letters = redactMessages(group.letters, 'letter', matcher);
  return matcher.hasItem('post', group.postId, group.authorId)
    ? { ...group, letters, authorId: '', headline: '', isRemoved: true }
    : { ...group, letters };
}

function redactLeadershipQuestion(
  question: LeadershipQuestion,
  matcher: Matcher,
): LeadershipQuestion {
  const answers = redactMessages(question.answers, 'answer', matcher);
  return matcher.hasItem('question', question.id, question.authorId)
    ? { ...question, answers, ...REMOVED_FIELDS }
    : { ...question, answers };
}

function redactWeeklyQuestion(
  question: IssueContent['weeklyQuestion'],
  matcher: Matcher,
): IssueContent['weeklyQuestion'] {
  if (!question) return null;
  const answers = redactMessages(question.answers, 'answer', matcher);
  return matcher.hasAuthor(question.authorId)
    ? { authorId: '', text: '', answers }
    : { ...question, answers };
}

function redactQuiz(quiz: Quiz | null, stories: Story[], matcher: Matcher): Quiz | null {
  const removedPostIds = new Set(
    stories
      .filter((story) => matcher.hasItem('post', story.id, story.authorId))
      .map(({ id }) => id),
  );
  const questions = (quiz?.questions ?? []).filter(
    ({ postIds }) => !postIds.some((postId) => removedPostIds.has(postId)),
  );
  return questions.length > 0 ? { questions } : null;
}

/**
 * Returns `content` without the text, names and photos of `targets`. Stories, letters, answers and
 * questions stay as "removed" entries; clues, quiz questions, dates and the recall go.
 */
export function redactIssueContent(
  content: IssueContent,
  targets: readonly RedactionTarget[],
): IssueContent {
  const matcher = createMatcher(targets);
  const quotesTarget = ({ postId, authorId }: Pick<CrosswordClue, 'postId' | 'authorId'>) =>
    matcher.hasItem('post', postId, authorId);
  const isTargetEvent = ({ id, authorId }: Pick<CalendarEntry, 'id' | 'authorId'>) =>
    matcher.hasItem('event', id, authorId);
  return {
    ...content,
    lead: content.lead && redactStory(content.lead, matcher),
    sections: content.sections.map((section) => ({
      ...section,
      stories: section.stories.map((story) => redactStory(story, matcher)),
    })),
    letterGroups: content.letterGroups.map((group) => redactLetterGroup(group, matcher)),
    weeklyQuestion: redactWeeklyQuestion(content.weeklyQuestion, matcher),
    leadershipQuestions: content.leadershipQuestions.map((question) =>
      redactLeadershipQuestion(question, matcher),
    ),
    calendar: content.calendar.filter((entry) => !isTargetEvent(entry)),
    holiday:
      content.holiday?.event && isTargetEvent(content.holiday.event) ? null : content.holiday,
    recall: content.recall && quotesTarget(content.recall) ? null : content.recall,
    crossword: redactCrossword(content.crossword, quotesTarget),
    previousCrossword: redactCrossword(content.previousCrossword, quotesTarget),
    quiz: redactQuiz(content.quiz, listStories(content), matcher),
  };
}
