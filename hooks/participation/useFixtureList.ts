import type { Circle } from '@inkfold/core/documents/circle';
import type { Team } from '@inkfold/core/documents/team';
import type { FixtureList, ListErrorCode, ListResult } from '@inkfold/core/fixtures/FixtureList';
import { LIMITS } from '@inkfold/core/limits';
import { getLocalTime } from '@inkfold/core/time/zonedTime';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useAction, type Action } from '../data/useAction';

export interface FixtureListState {
  /** The text in the input field. */
  text: string;
  setText(text: string): void;
  /** Null until a source has been read. */
  list: FixtureList | null;
  errorCode: ListErrorCode | null;
  readSource: Action<[source: 'field' | 'clipboard' | 'file']>;
  clearList(): void;
}

/** Reads a season's fixtures from the input field, the clipboard or a file. */
export function useFixtureList({ timeZone }: Circle, teams: Team[]): FixtureListState {
  const { filePicker } = useServices();
  const [text, setText] = useState('');
  const [result, setResult] = useState<ListResult | null>(null);

  async function readText(input: string) {
    const { readFixtureList } = await import('@inkfold/core/fixtures/readFixtureList');
    const today = getLocalTime(Date.now(), timeZone).date;
    setResult(
      readFixtureList(input, { today, timeZone, teamNames: teams.map(({ name }) => name) }),
    );
  }

  async function readClipboard() {
    const clipboardText = await getStringAsync();
    if (clipboardText !== '' && clipboardText.length <= LIMITS.importBytes) setText(clipboardText);
    await readText(clipboardText);
  }

  async function readFile() {
    const file = await filePicker.pickFile(LIMITS.importBytes);
    if (file.status === 'tooLarge') setResult({ errorCode: 'tooLarge' });
    if (file.status !== 'picked') return;
    const { decodeTextFile } = await import('@inkfold/core/fixtures/decodeTextFile');
    await readText(decodeTextFile(file.bytes));
  }

  const readers = { field: () => readText(text), clipboard: readClipboard, file: readFile };
  return {
    text,
    setText(nextText) {
      setText(nextText);
      setResult(null);
    },
    list: result && 'list' in result ? result.list : null,
    errorCode: result && 'errorCode' in result ? result.errorCode : null,
    readSource: useAction((source: keyof typeof readers) => readers[source]()),
    clearList: () => setResult(null),
  };
}
