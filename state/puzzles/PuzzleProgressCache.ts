import { EMPTY_SUDOKU_BOARD, sudokuBoardSchema } from '@inkfold/core/games/sudokuGame';
import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getCirclePath } from '../storage/storagePaths';

const puzzleProgressSchema = z.object({
  crossword: z.record(z.string(), z.string()),
  sudoku: sudokuBoardSchema,
  quiz: z.record(z.string(), z.number()),
});

export type PuzzleProgress = z.infer<typeof puzzleProgressSchema>;
export type PuzzleProgressStore = StoreApi<PuzzleProgress>;

const EMPTY_PROGRESS: PuzzleProgress = { crossword: {}, sudoku: EMPTY_SUDOKU_BOARD, quiz: {} };

/** One store an issue, shared by the overview and the games so that neither overwrites the other. */
export class PuzzleProgressCache {
  private readonly stores = new Map<string, PuzzleProgressStore>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  async loadStore(circleId: string, issueId: string): Promise<PuzzleProgressStore> {
    // No revision in the key: a removal drops clues and questions, and the others keep their entries.
    const key = `${getCirclePath(this.userId, circleId)}/puzzles/${issueId}`;
    const store =
      this.stores.get(key) ??
      (await loadPersistedStore(
        this.storage,
        key,
        { schema: puzzleProgressSchema },
        EMPTY_PROGRESS,
      ));
    this.stores.set(key, store);
    return store;
  }

  /** Removes a circle's stores from memory; `clearStoredData` deletes the stored progress. */
  evictCircle(circleId: string): void {
    const prefix = `${getCirclePath(this.userId, circleId)}/`;
    for (const key of this.stores.keys()) {
      if (key.startsWith(prefix)) this.stores.delete(key);
    }
  }
}
