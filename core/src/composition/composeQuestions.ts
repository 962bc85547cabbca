import type { CircleKind } from '../documents/circle';
import type { Question } from '../documents/question';
import type { IssueContent, LeadershipQuestion, Message } from '../issue/IssueContent';
import { composeMessages } from './composeMessages';
import type { CompositionInput } from './CompositionInput';
import { groupItems } from './groupItems';
import { normalizeLine, normalizeText } from './normalizeText';
import { sortByTime } from './sortByTime';

type Questions = Pick<IssueContent, 'weeklyQuestion' | 'extraQuestions' | 'leadershipQuestions'>;
type Audience = LeadershipQuestion['audience'];

export const LEADERSHIP_AUDIENCES: Partial<Record<CircleKind, Audience>> = {
  club: 'board',
  company: 'boss',
};

/** A printed question repeats above its answers, without a name if its author has left. */
function composeLeadershipQuestion(
  { id, audience, authorId, isPrinted, text: rawText }: Question,
  answers: Message[],
  members: CompositionInput['members'],
): LeadershipQuestion | null {
  const author = members.get(authorId ?? '');
  const text = normalizeText(rawText);
  const isDue = isPrinted ? answers.length > 0 : author && text;
  if (audience === 'all' || !isDue) return null;
  if (!text) return createRemovedQuestion(id, audience, answers);
  const authorName = normalizeLine(author?.displayName ?? '');
  return { id, audience, authorId: authorId ?? '', authorName, isRemoved: false, text, answers };
}

function createRemovedQuestion(
  id: string,
  audience: Audience,
  answers: Message[],
): LeadershipQuestion {
  return { id, audience, authorId: '', authorName: '', isRemoved: true, text: '', answers };
}

/**
 * The question of the week prints only if it has an answer. An editor's answer prints even if the
 * asker's account, and with it the question, has been deleted.
 */
export function composeQuestions(input: CompositionInput): Questions {
  const { circle, questions, answers, members } = input;
  const answersByQuestionId = groupItems(answers, (answer) => answer.questionId);
  const listAnswers = (questionId: string) =>
    composeMessages(answersByQuestionId.get(questionId) ?? [], members);

  // The latest is the open issue's own; any other lost its text with its author's account.
  const [weeklyQuestion = null, ...extraQuestions] = sortByTime(
    questions.filter(({ audience }) => audience === 'all'),
    ({ createdAt }) => -createdAt,
  )
    .map(({ id, authorId, text }) => ({ authorId: authorId ?? '', text, answers: listAnswers(id) }))
    .filter((question) => question.answers.length > 0);
  const storedQuestions = sortByTime(questions, ({ createdAt }) => createdAt).flatMap(
    (question) => composeLeadershipQuestion(question, listAnswers(question.id), members) ?? [],
  );
  const audience = LEADERSHIP_AUDIENCES[circle.kind];
  const deletedQuestions = [...answersByQuestionId.keys()]
    .filter((id) => !questions.some((question) => question.id === id))
    .sort()
    .flatMap((id) => (audience ? createRemovedQuestion(id, audience, listAnswers(id)) : []))
    .filter((question) => question.answers.length > 0);

  return {
    weeklyQuestion,
    extraQuestions,
    leadershipQuestions: [...storedQuestions, ...deletedQuestions],
  };
}
