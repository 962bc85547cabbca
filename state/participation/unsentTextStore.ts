import { parseJson } from '@inkfold/core/parseJson';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { getCorrectionText, parseCorrection } from '../corrections/Correction';
import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';
import type { StoredFormat } from '../storage/StoredFormat';

/** The key segments that follow `<circleId>/<form>`, by form. A key without `field` names the whole form. */
interface FormSegments {
  letter: [postId: string];
  correction: [postId: string];
  weeklyAnswer: [questionId: string];
  reply: [questionId: string];
  question: [questionId: string];
  report: [itemType: RedactionTarget['type'], itemId: string];
  event: [eventId: string, field?: 'title' | 'kind' | 'date' | 'location' | 'details'];
  setup: [topic: 'question'] | [topic: 'poll', field?: 'question' | 'options'];
}

/** The fields that store a selection, and no typed text. */
const SELECTION_FIELDS = ['kind', 'date', 'details'];

const pollOptionsSchema = z.array(z.string());

const keySchema = z.string().brand<'UnsentTextKey'>();
export type UnsentTextKey = z.infer<typeof keySchema>;

type UnsentTexts = Record<UnsentTextKey, string>;
/** The input of each form field that the user has not sent yet. */
export type UnsentTextStore = StoreApi<UnsentTexts>;

const FORMAT: StoredFormat<UnsentTexts> = {
  schema: z.record(keySchema, z.string()),
  mergeEntries: (states) => Object.assign({}, ...states),
};

export function loadUnsentTextStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<UnsentTextStore> {
  return loadPersistedStore(storage, `${getUserPath(userId)}/unsentTexts`, FORMAT, {});
}

export function getUnsentTextKey<Form extends keyof FormSegments>(
  circleId: string,
  form: Form,
  ...segments: FormSegments[Form]
): UnsentTextKey {
  return keySchema.parse([circleId, form, ...segments].join('/'));
}

/** Returns the options in the unsent text of a poll's `options` field. */
export function parsePollOptions(text: string | undefined): string[] | undefined {
  return pollOptionsSchema.safeParse(parseJson(text)).data;
}

/** Returns the user's own words in the input `text` under `key`, or '' if it has none. */
export function getTypedText(key: UnsentTextKey, text: string): string {
  const [, form, , field = ''] = key.split('/');
  if (form === 'correction') {
    const correction = parseCorrection(text);
    return correction ? getCorrectionText(correction) : '';
  }
  if (form === 'event' && SELECTION_FIELDS.includes(field)) return '';
  if (form === 'setup' && field === 'options')
    return parsePollOptions(text)?.join('\n').trim() ?? '';
  return text.trim();
}

function listEntries(texts: UnsentTexts) {
  return Object.entries(texts).map(([key, text]) => {
    const [circleId = '', form = '', id = ''] = key.split('/');
    return { key: keySchema.parse(key), text, circleId, form, id, isBlank: text.trim() === '' };
  });
}

export type UnsentTextEntry = ReturnType<typeof listEntries>[number];

/** Returns the entries that hold the user's own words. */
export function listTypedEntries(texts: UnsentTexts): UnsentTextEntry[] {
  return listEntries(texts).filter(({ key, text }) => getTypedText(key, text) !== '');
}

/** Deletes the text under `key` and those under `key/`. */
export function clearUnsentTexts(store: UnsentTextStore, key: UnsentTextKey): void {
  const keys = listEntries(store.getState())
    .map((entry) => entry.key)
    .filter((candidate) => `${candidate}/`.startsWith(`${key}/`));
  store.setState((texts) => omit(texts, keys), true);
}

/** Returns the keys of the circle's non-blank texts in `form` whose id is not in `openIds`. */
export function listOrphanedKeys(
  texts: UnsentTexts,
  circleId: string,
  form: keyof FormSegments,
  openIds: (string | null)[],
): UnsentTextKey[] {
  return listEntries(texts)
    .filter((entry) => entry.circleId === circleId && entry.form === form)
    .filter(({ id, isBlank }) => !isBlank && !openIds.includes(id))
    .map(({ key }) => key);
}

/** Counts the forms that have a non-blank field. */
export function countUnsentForms(store: UnsentTextStore): number {
  const entries = listEntries(store.getState()).filter(({ isBlank }) => !isBlank);
  return new Set(entries.map(({ circleId, form, id }) => `${circleId}/${form}/${id}`)).size;
}

/** Of former circles, keeps only the typed text, which the Newsroom lists. */
export function pruneUnsentTexts(store: UnsentTextStore, currentCircleIds: string[]): void {
  for (const { key, text, circleId } of listEntries(store.getState())) {
    const isKept = currentCircleIds.includes(circleId) || getTypedText(key, text) !== '';
    if (!isKept) clearUnsentTexts(store, key);
  }
}
