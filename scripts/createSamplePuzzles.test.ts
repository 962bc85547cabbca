import storedPuzzles from '../locales/generated/samplePuzzles.json';
import { createSamplePuzzles } from './createSamplePuzzles';

it('returns the puzzles that `npm run sample-puzzles` has stored', () => {
  expect(createSamplePuzzles()).toEqual(storedPuzzles);
});
