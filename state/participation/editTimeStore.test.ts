import { createStore } from 'zustand/vanilla';

import { MemoryStorage } from '@/test/fakes/MemoryStorage';

import { loadEditTimeStore } from './editTimeStore';

const KEY = 'home/letter/post';

let storage, unsentTexts, editTimes;

beforeEach(async () => {
  jest.useFakeTimers({ now: 1_000_000 });
  storage = new MemoryStorage();
  unsentTexts = createStore(() => ({}));
  editTimes = await loadEditTimeStore(storage, 'anna', unsentTexts);
  unsentTexts.setState({ [KEY]: 'B' });
});

afterEach(() => jest.useRealTimers());

it('writes nothing for a keystroke within a minute of the stored time', () => {
  const setItem = jest.spyOn(storage, 'setItem');
  jest.advanceTimersByTime(59_000);

  unsentTexts.setState({ [KEY]: 'Br' });

  expect(setItem).not.toHaveBeenCalled();
});

it('records a change a minute after the stored time', () => {
  jest.advanceTimersByTime(60_000);

  unsentTexts.setState({ [KEY]: 'Br' });

  expect(editTimes.getState()).toEqual({ [KEY]: 1_060_000 });
});

it('keeps the time of a text when another one changes', () => {
  jest.advanceTimersByTime(60_000);

  unsentTexts.setState({ 'home/question/new': 'W' });

  expect(editTimes.getState()[KEY]).toBe(1_000_000);
});

it('deletes the time of a deleted text', () => {
  unsentTexts.setState({}, true);

  expect(editTimes.getState()).toEqual({});
});
