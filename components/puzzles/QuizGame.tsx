import {
  chooseOption,
  getChoice,
  getQuestionKey,
  getQuizStatus,
  listOptions,
} from '@inkfold/core/games/quizGame';
import type { Quiz, QuizQuestion } from '@inkfold/core/puzzles/puzzleSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OptionButton } from '@/components/participation/OptionButton';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { playResultHaptic } from '@/hooks/puzzles/playResultHaptic';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import type { PuzzleProgressStore } from '@/state/puzzles/PuzzleProgressCache';

import { QuizResult } from './QuizResult';

const RIGHT_MARK = { tone: 'success', icon: 'check-circle' } as const;
const WRONG_MARK = { tone: 'danger', icon: 'close-circle' } as const;

function getMark({ answerIndex }: QuizQuestion, choice: number | undefined, optionIndex: number) {
  if (choice === undefined) return undefined;
  if (optionIndex === answerIndex) return RIGHT_MARK;
  return optionIndex === choice ? WRONG_MARK : undefined;
}

function QuizFeedback({ question, choice }: { question: QuizQuestion; choice: number }) {
  const { t } = useTranslation();
  const isRight = choice === question.answerIndex;
  const message = isRight
    ? t('puzzles.quiz.right')
    : t('puzzles.quiz.wrong', { answer: question.options[question.answerIndex] });
  useAnnouncement(message);
  return (
    <Banner
      tone={isRight ? 'success' : 'warning'}
      icon={isRight ? 'thumb-up-outline' : 'lightbulb-on-outline'}
      message={message}
    />
  );
}

export function QuizGame({ quiz, progress }: { quiz: Quiz; progress: PuzzleProgressStore }) {
  const { t } = useTranslation();
  const choices = useStore(progress, (state) => state.quiz);
  // The question just answered stays on the screen with its feedback.
  const [answeredKey, setAnsweredKey] = useState<string | null>(null);
  const status = getQuizStatus(quiz, choices);
  const question =
    quiz.questions.find((candidate) => getQuestionKey(candidate) === answeredKey) ??
    status.nextQuestion;
  const header = <AppBar title={t('puzzles.quiz.title')} color="onPage" />;
  useAnnouncement(question?.text);

  if (!question) {
    return (
      <Screen header={header} background="page">
        <QuizResult
          quiz={quiz}
          choices={choices}
          onRestart={() => progress.setState({ quiz: {} })}
        />
      </Screen>
    );
  }

  const choice = getChoice(choices, question);
  const position = t('puzzles.quiz.position', {
    number: quiz.questions.indexOf(question) + 1,
    total: quiz.questions.length,
  });
  const selectOption = (optionIndex: number) => {
    if (choice !== undefined) return;
    setAnsweredKey(getQuestionKey(question));
    progress.setState({ quiz: chooseOption(choices, question, optionIndex) });
    playResultHaptic(optionIndex === question.answerIndex);
  };
  const footer = choice !== undefined && (
    <>
      <QuizFeedback question={question} choice={choice} />
      <Button
        label={t(status.isSolved ? 'puzzles.quiz.showScore' : 'puzzles.quiz.next')}
        onPress={() => setAnsweredKey(null)}
      />
    </>
  );

  return (
    <Screen key={getQuestionKey(question)} header={header} footer={footer} background="page">
      <Column gap="sm">
        <AppText variant="overline" color="warning">
          {position}
        </AppText>
        <ProgressBar progress={status.progress} label={position} trackColor="pageLine" />
      </Column>
      <AppText variant="title" color="onPage" role="heading" maxFontSizeMultiplier={1.5}>
        {question.text}
      </AppText>
      <Column gap="sm" role="radiogroup">
        {listOptions(question).map(({ text, index }) => (
          <OptionButton
            key={index}
            label={text}
            isSelected={choice === index}
            mark={getMark(question, choice, index)}
            onPress={() => selectOption(index)}
          />
        ))}
      </Column>
    </Screen>
  );
}
