import { getQuizStatus, isAnsweredCorrectly, type QuizChoices } from '@inkfold/core/games/quizGame';
import type { Quiz } from '@inkfold/core/puzzles/puzzleSchemas';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';

import { SolvedPanel } from './SolvedPanel';

interface QuizResultProps {
  quiz: Quiz;
  choices: QuizChoices;
  onRestart(): void;
}

function getRating(score: number, total: number) {
  if (score === total) return 'perfect';
  return score * 2 >= total ? 'good' : 'low';
}

export function QuizResult({ quiz, choices, onRestart }: QuizResultProps) {
  const { t } = useTranslation();
  const { score } = getQuizStatus(quiz, choices);
  const total = quiz.questions.length;
  return (
    <>
      <SolvedPanel
        title={t('puzzles.quiz.score', { score, total })}
        message={t(`puzzles.quiz.ratings.${getRating(score, total)}`)}
        onRestart={onRestart}
      />
      <Section title={t('puzzles.quiz.answers')}>
        <Column gap="lg">
          {quiz.questions.map((question) => {
            const isRight = isAnsweredCorrectly(choices, question);
            const answer = question.options[question.answerIndex];
            return (
              <Column key={question.text} gap="xs">
                <AppText variant="prose" color="onPage">
                  {question.text}
                </AppText>
                <Hint
                  icon={isRight ? 'check-circle' : 'close-circle'}
                  color={isRight ? 'success' : 'danger'}
                  text={t(isRight ? 'puzzles.quiz.knew' : 'puzzles.quiz.missed', { answer })}
                />
              </Column>
            );
          })}
        </Column>
      </Section>
    </>
  );
}
