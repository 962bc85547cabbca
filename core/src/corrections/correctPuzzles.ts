import { difference } from 'es-toolkit/array/difference';

import type { IssueContent, Story } from '../issue/IssueContent';
import { filterCrosswordClues } from '../puzzles/filterCrosswordClues';
import { filterQuizQuestions } from '../puzzles/filterQuizQuestions';
import type { CrosswordClue, QuizQuestion } from '../puzzles/puzzleSchemas';
import { createStorySource, listStorySources, type PuzzleSource } from '../puzzles/puzzleSources';
import { listWords } from '../puzzles/puzzleWords';
import { STOP_WORDS } from '../puzzles/stopWords';

/** Tests whether a puzzle's text, which draws on a corrected post, may rest on its earlier wording. */
type OutdatedTest = (text: string) => boolean;

/** Answers and position clues come from the title, and most clues name the author. */
function createOutdatedTest(previous: PuzzleSource | null, current?: PuzzleSource): OutdatedTest {
  if (!previous || previous.title !== current?.title || previous.name !== current.name) {
    return () => true;
  }
  const changedWords = difference(previous.sentences, current.sentences)
    .flatMap(listWords)
    .map(({ letters }) => letters)
    .filter((letters) => !STOP_WORDS[previous.language].has(letters));
  return (text) => listWords(text).some(({ letters }) => changedWords.includes(letters));
}

/**
 * Drops the clues, questions and options that `stories` no longer support, and keeps the rest, because
 * readers may be solving them. A story that has become sensitive supports none.
 */
export function correctPuzzles(
  content: IssueContent,
  previousStories: Story[],
  stories: Story[],
): Pick<IssueContent, 'crossword' | 'crosswordOmission' | 'quiz'> {
  const sources = listStorySources(stories, content.language);
  const testsByPostId = new Map(
    previousStories.map((story) => [
      story.id,
      createOutdatedTest(
        createStorySource(story, content.language),
        sources.find(({ reference }) => reference.id === story.id),
      ),
    ]),
  );
  const isCurrent = (postId: string, text: string) => !testsByPostId.get(postId)?.(text);

  function isClueCurrent({ postId, source, text }: CrosswordClue): boolean {
    if (!source) return isCurrent(postId, text);
    return isCurrent(postId, '') && isCurrent(source.id, text);
  }

  function filterQuestion(question: QuizQuestion): QuizQuestion[] {
    const text = [question.text, ...question.options].join(' ');
    const isKept = (postId: string) => isCurrent(postId, text);
    const quiz = filterQuizQuestions({ questions: [question] }, isKept, ({ id }) => isKept(id));
    return quiz?.questions ?? [];
  }

  const crossword = filterCrosswordClues(content.crossword, isClueCurrent);
  const questions = content.quiz?.questions.flatMap(filterQuestion) ?? [];
  return {
    crossword,
    crosswordOmission: content.crossword && !crossword ? 'removed' : content.crosswordOmission,
    quiz: questions.length > 0 ? { questions } : null,
  };
}
