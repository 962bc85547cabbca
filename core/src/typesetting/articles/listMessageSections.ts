import type {
  IssueContent,
  LeadershipQuestion,
  LetterGroup,
  Message,
} from '../../issue/IssueContent';
import { getPaperText, type PaperText } from '../../paperText/getPaperText';
import type { Language } from '../../primitives';
import { detectLanguage } from '../../text/detectLanguage';
import { getPostTitle } from '../../text/getPostTitle';
import { parseText } from '../../text/parseText';
import type { TapTarget } from '../Page';
import type { Article, ArticleSection, Block, TextBlock } from './Article';
import { chunkMessages } from './chunkMessages';
import {
  createArticle,
  createBlocks,
  createSection,
  getBoxPlacement,
  MIN_HEADED_ARTICLE_COUNT,
  wrapArticles,
} from './createArticle';
import { createProseBlocks } from './createProseBlocks';

type ArticleFactory = () => Article;

/** A question with more answers than this is a section rather than a box that fills a gap. */
const MAX_FLOATING_ANSWER_COUNT = 6;
/** A post with more hearts names the first senders and counts the others. */
const MAX_HEART_NAME_COUNT = 8;

export function createMessageBlocks(
  { id, text }: Message,
  paperLanguage: Language,
  options: Pick<TextBlock, 'target' | 'keepsWithNext'>,
): Block[] {
  const language = detectLanguage(text, paperLanguage);
  return createProseBlocks(`${id}/text`, parseText(text, language), language, options);
}

function createLetterBlocks(message: Message, target: TapTarget, language: Language): Block[] {
  const { id, isRemoved, isHidden, authorName, portrait } = message;
  const text = getPaperText(language);
  if (isRemoved) {
    const note = isHidden ? text.hiddenMessage : text.removedMessage;
    return createBlocks(`${id}/removed`, 'signature', note, { isSpaced: true });
  }
  return [
    ...createMessageBlocks(message, language, { target, keepsWithNext: true }).map(
      (block, index) => (index === 0 ? { ...block, isSpaced: true } : block),
    ),
    ...createBlocks(`${id}/name`, 'signature', authorName, { target, portrait }),
  ];
}

function createAnswerBlocks(answer: Message, language: Language): Block[] {
  const target: TapTarget = { kind: 'answer', answerId: answer.id };
  if (answer.isRemoved) return createLetterBlocks(answer, target, language);
  return [
    ...createBlocks(`${answer.id}/name`, 'strong', answer.authorName, {
      target,
      portrait: answer.portrait,
      isSpaced: true,
    }),
    ...createMessageBlocks(answer, language, { target }),
  ];
}

/** A back issue has only the number of hearts, not their senders. */
function createHeartBlocks({ postId, heartCount, hearts }: LetterGroup, text: PaperText) {
  if (heartCount === 0) return [];
  const names = hearts.map(({ authorName }) => authorName).filter(Boolean);
  const heartText =
    names.length > 0
      ? text.formatHeartSenders(names.slice(0, MAX_HEART_NAME_COUNT), heartCount)
      : text.formatHeartCount(heartCount);
  return createBlocks(`letters/${postId}/hearts`, 'hearts', heartText);
}

/** Names the post that `group` answers. A back issue may have stored a greeting as its headline. */
function getSubject(group: LetterGroup, language: Language, format: (title: string) => string) {
  const text = getPaperText(language);
  if (group.isRemoved) return group.isHidden ? text.hiddenHeadline : text.removedHeadline;
  const title = getPostTitle({ headline: group.headline, body: '' }, language);
  return title ? format(title) : text.untitledPost;
}

/**
 * Returns a function for each article of `messages`, so that only those that are reached are
 * converted. Each later one repeats the heading as continued, which read-aloud skips.
 * `closingBlocks` end the last.
 */
function listArticleFactories(
  language: Language,
  createHeading: (id: string) => Article,
  id: string,
  messages: readonly Message[],
  createBlocksOf: (message: Message) => Block[],
  closingBlocks: Block[] = [],
): ArticleFactory[] {
  return chunkMessages(messages).map((chunk, index, { length }) => () => {
    const blocks = [
      ...chunk.flatMap(createBlocksOf),
      ...(index === length - 1 ? closingBlocks : []),
    ];
    if (index === 0) return { ...createHeading(id), threadId: id, blocks };
    const article = createHeading(`${id}/part${index}`);
    const headline = article.headline && {
      ...article.headline,
      text: getPaperText(language).formatContinuedHeading(article.headline.text),
      speech: '',
    };
    return { ...article, threadId: id, kicker: null, headline, byline: null, blocks };
  });
}

function listLetterFactories(group: LetterGroup, kicker: string, language: Language) {
  const text = getPaperText(language);
  const createHeading = (id: string) =>
    createArticle(id, 'note', {
      kicker,
      headline: getSubject(group, language, text.formatLetterSubject),
    });
  return listArticleFactories(
    language,
    createHeading,
    `letters/${group.postId}`,
    group.letters,
    (letter) => createLetterBlocks(letter, { kind: 'letter', letterId: letter.id }, language),
    createHeartBlocks(group, text),
  );
}

/** Posts that got hearts but no letter share one box. */
function createHeartsArticle(groups: LetterGroup[], language: Language): Article {
  const text = getPaperText(language);
  return createArticle('hearts', 'box', {
    kicker: text.heartsKicker,
    blocks: groups.flatMap((group) => {
      const subject = getSubject(group, language, text.formatQuotation);
      return [
        ...createBlocks(`letters/${group.postId}/subject`, 'strong', subject, { isSpaced: true }),
        ...createHeartBlocks(group, text),
      ];
    }),
  });
}

export function createLettersSection(
  { letterGroups, language }: IssueContent,
  text: PaperText,
): ArticleSection {
  const heartGroups = letterGroups.filter((group) => !group.letters.length && group.heartCount > 0);
  const writtenGroups = letterGroups.filter((group) => group.letters.length > 0);
  const kicker = writtenGroups.length < MIN_HEADED_ARTICLE_COUNT.print ? text.letterKicker : '';
  const articleFactories = writtenGroups.flatMap((group) =>
    listLetterFactories(group, kicker, language),
  );
  if (heartGroups.length > 0)
    articleFactories.push(() => createHeartsArticle(heartGroups, language));
  return createSection(
    { id: 'letters', title: text.sections.letters, placement: 'news' },
    articleFactories,
    (createNext) => createNext(),
  );
}

function createAnswersSection(
  { weeklyQuestion, extraQuestions, language }: IssueContent,
  text: PaperText,
): ArticleSection {
  const title = text.sections.answers;
  if (!weeklyQuestion?.answers.length) {
    return wrapArticles({ id: 'answers', title, placement: 'news' }, []);
  }
  const isShort = weeklyQuestion.answers.length <= MAX_FLOATING_ANSWER_COUNT;
  const articleFactories = [weeklyQuestion, ...extraQuestions].flatMap((question, index) => {
    const headline =
      question.text || (question.isHidden ? text.hiddenQuestion : text.removedQuestion);
    return listArticleFactories(
      language,
      (id) => createArticle(id, 'box', { kicker: text.weeklyQuestion, headline }),
      index === 0 ? 'weeklyQuestion' : `extraQuestion/${index}`,
      question.answers,
      (answer) => createAnswerBlocks(answer, language),
    );
  });
  return createSection(
    { id: 'answers', title, placement: isShort ? 'floating' : 'news' },
    articleFactories,
    (createNext) => createNext(),
  );
}

function listLeadershipFactories(question: LeadershipQuestion, language: Language) {
  const text = getPaperText(language);
  const { id, isRemoved, answers, authorName } = question;
  const removedText = question.isHidden ? text.hiddenQuestion : text.removedQuestion;
  const createHeading = (articleId: string) =>
    createArticle(articleId, 'box', {
      kicker: text.leadershipQuestions[question.audience],
      headline: isRemoved ? removedText : question.text,
      byline: isRemoved || !authorName ? '' : text.formatAsker(authorName),
      target: isRemoved ? null : { kind: 'question', questionId: id },
    });
  return listArticleFactories(language, createHeading, `question/${id}`, answers, (answer) =>
    createAnswerBlocks(answer, language),
  );
}

/** Returns the question of the week, and the questions for the board or the boss. */
export function listQuestionSections(
  content: IssueContent,
  text: PaperText,
): [ArticleSection, ArticleSection] {
  const audience = content.leadershipQuestions[0]?.audience ?? 'board';
  const articleFactories = content.leadershipQuestions.flatMap((question) =>
    listLeadershipFactories(question, content.language),
  );
  return [
    createAnswersSection(content, text),
    createSection(
      {
        id: 'leadership',
        title: text.leadershipQuestions[audience],
        placement: getBoxPlacement(articleFactories.length),
      },
      articleFactories,
      (createNext) => createNext(),
    ),
  ];
}

export function listMessageSections(content: IssueContent, text: PaperText): ArticleSection[] {
  return [createLettersSection(content, text), ...listQuestionSections(content, text)];
}
