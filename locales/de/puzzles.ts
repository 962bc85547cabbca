import type { puzzles as english } from '../en/puzzles';

export const puzzles: typeof english = {};
