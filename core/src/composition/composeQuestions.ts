import type { Question } from '../documents/question';
import type { IssueContent, LeadershipQuestion, Message } from '../issue/IssueContent';
import { composeMessages } from './composeMessages';
import type { CompositionInput } from './CompositionInput';
import { groupItems } from './groupItems';
import { normalizeLine, normalizeText } from './normalizeText';
import { sortByTime } from './sortByTime';

type Questions = Pick<IssueContent, 'weeklyQuestion' | 'leadershipQuestions'>;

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
  if (!text) return { id, audience, authorId: '', authorName: '', isRemoved: true, text, answers };
  const authorName = normalizeLine(author?.displayName ?? '');
  return { id, audience, authorId: authorId ?? '', authorName, isRemoved: false, text, answers };
}

/** The question of the week prints only if it has an answer. */
export function composeQuestions({ questions, answers, members }: CompositionInput): Questions {
  const answersByQuestionId = groupItems(answers, (answer) => answer.questionId);
  const listAnswers = ({ id }: Question) =>
    composeMessages(answersByQuestionId.get(id) ?? [], members);

  const question = questions.find(({ audience }) => audience === 'all');
  const weeklyAnswers = question ? listAnswers(question) : [];
  return {
    weeklyQuestion:
      question && weeklyAnswers.length > 0
        ? { authorId: question.authorId ?? '', text: question.text, answers: weeklyAnswers }
        : null,
    leadershipQuestions: sortByTime(questions, ({ createdAt }) => createdAt).flatMap(
      (candidate) => composeLeadershipQuestion(candidate, listAnswers(candidate), members) ?? [],
    ),
  };
}
