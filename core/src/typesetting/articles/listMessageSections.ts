import type {
  IssueContent,
  LeadershipQuestion,
  LetterGroup,
  Message,
} from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import type { TapTarget } from '../Page';
import type { Article, ArticleSection, TextBlock } from './Article';
import {
  createArticle,
  createBlocks,
  createSection,
  getBoxPlacement,
  MIN_HEADED_ARTICLE_COUNT,
  wrapArticles,
} from './createArticle';

/** A question with more answers than this is a section rather than a box that fills a gap. */
const MAX_FLOATING_ANSWER_COUNT = 6;

function createLetterBlocks(message: Message, target: TapTarget, text: PaperText): TextBlock[] {
  const { id } = message;
  if (message.isRemoved) {
    return createBlocks(
      `${id}/removed`,
      'signature',
      message.isHidden ? text.hiddenMessage : text.removedMessage,
      { isSpaced: true },
    );
  }
  return [
    ...createBlocks(`${id}/text`, 'body', message.text, {
      target,
      isSpaced: true,
      keepsWithNext: true,
    }),
    ...createBlocks(`${id}/name`, 'signature', message.authorName, { target }),
  ];
}

function createAnswerBlocks(answer: Message, text: PaperText): TextBlock[] {
  const target: TapTarget = { kind: 'answer', answerId: answer.id };
  if (answer.isRemoved) return createLetterBlocks(answer, target, text);
  return [
    ...createBlocks(`${answer.id}/name`, 'strong', answer.authorName, { target, isSpaced: true }),
    ...createBlocks(`${answer.id}/text`, 'body', answer.text, { target }),
  ];
}

function createHeartBlocks(group: LetterGroup, text: PaperText): TextBlock[] {
  if (group.heartCount === 0) return [];
  const heartText = text.formatHeartCount(group.heartCount);
  return createBlocks(`letters/${group.postId}/hearts`, 'hearts', heartText);
}

function getRemovedHeadline({ isHidden }: LetterGroup, text: PaperText): string {
  return isHidden ? text.hiddenHeadline : text.removedHeadline;
}

function getQuotedHeadline(group: LetterGroup, text: PaperText): string {
  return group.isRemoved ? getRemovedHeadline(group, text) : text.formatQuotation(group.headline);
}

function createLetterArticle(group: LetterGroup, kicker: string, text: PaperText): Article {
  return createArticle(`letters/${group.postId}`, 'note', {
    kicker,
    headline: group.isRemoved
      ? getRemovedHeadline(group, text)
      : text.formatLetterSubject(group.headline),
    blocks: [
      ...group.letters.flatMap((letter) =>
        createLetterBlocks(letter, { kind: 'letter', letterId: letter.id }, text),
      ),
      ...createHeartBlocks(group, text),
    ],
  });
}

/** Posts that got hearts but no letter share one box. */
function createHeartsArticle(groups: LetterGroup[], text: PaperText): Article {
  return createArticle('hearts', 'box', {
    kicker: text.heartsKicker,
    blocks: groups.flatMap((group) => [
      ...createBlocks(`letters/${group.postId}/subject`, 'strong', getQuotedHeadline(group, text), {
        isSpaced: true,
      }),
      ...createHeartBlocks(group, text),
    ]),
  });
}

function createLettersSection({ letterGroups }: IssueContent, text: PaperText): ArticleSection {
  const heartGroups = letterGroups.filter((group) => !group.letters.length && group.heartCount > 0);
  const writtenGroups = letterGroups.filter((group) => group.letters.length > 0);
  const kicker = writtenGroups.length < MIN_HEADED_ARTICLE_COUNT.print ? text.letterKicker : '';
  const articleFactories = writtenGroups.map(
    (group) => () => createLetterArticle(group, kicker, text),
  );
  if (heartGroups.length > 0) articleFactories.push(() => createHeartsArticle(heartGroups, text));
  return createSection(
    { id: 'letters', title: text.sections.letters, placement: 'news' },
    articleFactories,
    (createNext) => createNext(),
  );
}

function createAnswersSection(
  { weeklyQuestion, extraQuestions }: IssueContent,
  text: PaperText,
): ArticleSection {
  const title = text.sections.answers;
  if (!weeklyQuestion?.answers.length) {
    return wrapArticles({ id: 'answers', title, placement: 'news' }, []);
  }
  const isShort = weeklyQuestion.answers.length <= MAX_FLOATING_ANSWER_COUNT;
  return createSection(
    { id: 'answers', title, placement: isShort ? 'floating' : 'news' },
    [weeklyQuestion, ...extraQuestions].map((question, index) => ({
      ...question,
      id: index === 0 ? 'weeklyQuestion' : `extraQuestion/${index}`,
    })),
    (question) =>
      createArticle(question.id, 'box', {
        kicker: text.weeklyQuestion,
        headline: question.text || text.removedQuestion,
        blocks: question.answers.flatMap((answer) => createAnswerBlocks(answer, text)),
      }),
  );
}

function createLeadershipArticle(question: LeadershipQuestion, text: PaperText): Article {
  const { id, isRemoved, answers, authorName } = question;
  const removedText = question.isHidden ? text.hiddenQuestion : text.removedQuestion;
  return createArticle(`question/${id}`, 'box', {
    kicker: text.leadershipQuestions[question.audience],
    headline: isRemoved ? removedText : question.text,
    byline: isRemoved || !authorName ? '' : text.formatAsker(authorName),
    blocks: answers.flatMap((answer) => createAnswerBlocks(answer, text)),
    target: isRemoved ? null : { kind: 'question', questionId: id },
  });
}

/** Letters, the question of the week, and questions for the board or the boss. */
export function listMessageSections(content: IssueContent, text: PaperText): ArticleSection[] {
  const audience = content.leadershipQuestions[0]?.audience ?? 'board';
  return [
    createLettersSection(content, text),
    createAnswersSection(content, text),
    createSection(
      {
        id: 'leadership',
        title: text.leadershipQuestions[audience],
        placement: getBoxPlacement(content.leadershipQuestions.length),
      },
      content.leadershipQuestions,
      (question) => createLeadershipArticle(question, text),
    ),
  ];
}
