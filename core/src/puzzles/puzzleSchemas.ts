import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod/v4';

/** A post, or an answer to the question of the week, whose text or author's name a puzzle prints. */
export const quoteSourceSchema = z.object({
  type: z.enum(['post', 'answer']),
  id: z.string(),
  authorId: z.string(),
});
export type QuoteSource = z.infer<typeof quoteSourceSchema>;

export const crosswordClueSchema = z.object({
  number: z.number(),
  dir: z.enum(['across', 'down']),
  row: z.number(),
  column: z.number(),
  text: z.string(),
  answer: z.string(),
  /** The post that supplied the answer. */
  postId: z.string(),
  authorId: z.string(),
  /** Present if `text` quotes something other than that post. */
  source: quoteSourceSchema.optional(),
});
export type CrosswordClue = z.infer<typeof crosswordClueSchema>;

/** `grid` has one string a row: letters A-Z, and `#` for a blocked cell. */
export const crosswordSchema = z.object({
  grid: z.array(z.string()),
  clues: z.array(crosswordClueSchema),
});
export type Crossword = z.infer<typeof crosswordSchema>;

/** Why an issue has no crossword. */
export const crosswordOmissionSchema = z.enum([
  'disabled',
  'fewPosts',
  'seriousNews',
  'fewWords',
  'fewCrossings',
  'removed',
]);
export type CrosswordOmission = z.infer<typeof crosswordOmissionSchema>;

/** 81 digits each, row by row. `0` in `givens` is an empty cell. */
export const sudokuSchema = z.object({ givens: z.string(), solution: z.string() });
export type Sudoku = z.infer<typeof sudokuSchema>;

export const quizQuestionSchema = z.object({
  text: z.string(),
  /** A removal empties a wrong option, so that the others keep their indexes. */
  options: z.array(z.string()),
  answerIndex: z.number(),
  /** The posts whose removal drops the question. Without `optionSources`, all that it quotes. */
  postIds: z.array(z.string()),
  /** In the order of `options`. That of the right option is what the question is about. */
  optionSources: z.array(quoteSourceSchema.nullable()).optional(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

export const quizSchema = z.object({ questions: z.array(quizQuestionSchema) });
export type Quiz = z.infer<typeof quizSchema>;

/** `solution` is the previous issue's crossword, solved. */
export type PuzzleKind = 'crossword' | 'sudoku' | 'quiz' | 'solution';

interface Puzzles {
  crossword: Crossword | null;
  sudoku: Sudoku | null;
  quiz: Quiz | null;
  previousCrossword: Crossword | null;
}

/** Returns the kinds that an issue has, in the order of its puzzle page. */
export function listPuzzleKinds(puzzles: Puzzles): PuzzleKind[] {
  const { crossword, sudoku, quiz, previousCrossword } = puzzles;
  return compact<PuzzleKind | null>([
    crossword && 'crossword',
    sudoku && 'sudoku',
    quiz && 'quiz',
    previousCrossword && 'solution',
  ]);
}
