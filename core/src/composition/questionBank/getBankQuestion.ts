import type { Circle, CircleKind } from '../../documents/circle';
import type { Language } from '../../primitives';
import { createRandom, shuffleItems } from '../../random';
import { CLUB_QUESTIONS } from './clubQuestions';
import { COMMON_QUESTIONS } from './commonQuestions';
import { COMPANY_QUESTIONS } from './companyQuestions';
import { FAMILY_QUESTIONS } from './familyQuestions';
import { FRIENDS_QUESTIONS } from './friendsQuestions';
import { GROUP_QUESTIONS } from './groupQuestions';
import { PRIVATE_QUESTIONS } from './privateQuestions';

const QUESTIONS_BY_KIND: Record<CircleKind, Record<Language, string>[]> = {
  family: [...COMMON_QUESTIONS, ...PRIVATE_QUESTIONS, ...FAMILY_QUESTIONS],
  friends: [...COMMON_QUESTIONS, ...PRIVATE_QUESTIONS, ...FRIENDS_QUESTIONS],
  club: [...COMMON_QUESTIONS, ...GROUP_QUESTIONS, ...CLUB_QUESTIONS],
  company: [...COMMON_QUESTIONS, ...GROUP_QUESTIONS, ...COMPANY_QUESTIONS],
};

/** Each circle cycles through its own permutation of the bank. `issueNumber` starts at 1. */
export function getBankQuestion(
  circle: Pick<Circle, 'id' | 'kind' | 'language'>,
  issueNumber: number,
): string {
  const questions = shuffleItems(QUESTIONS_BY_KIND[circle.kind], createRandom(circle.id));
  const question = questions[(issueNumber - 1) % questions.length];
  if (!question) throw new RangeError(`issueNumber must be a positive integer, got ${issueNumber}`);
  return question[circle.language];
}
