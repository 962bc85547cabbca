import { z } from 'zod/v4';

import { MemoryStorage } from '@/test/fakes/MemoryStorage';

import { addDefaults } from './StoredFormat';
import { deleteStoredState, readStoredState, writeStoredState } from './storedState';

const NOTE_FORMAT = { schema: z.object({ text: z.string() }) };
const STRING_LIST_FORMAT = { schema: z.array(z.string()), mergeEntries: (lists) => lists.flat() };
/** A later release of `STRING_LIST_FORMAT` that also reads numbers. */
const MIXED_LIST_FORMAT = {
  schema: z.array(z.union([z.string(), z.number()])),
  mergeEntries: (lists) => [...new Set(lists.flat())],
};

function createStorage(statesByKey) {
  const storage = new MemoryStorage();
  for (const [key, state] of Object.entries(statesByKey)) {
    storage.entries.set(key, JSON.stringify({ version: 1, state }));
  }
  return storage;
}

describe('defaults', () => {
  const format = {
    schema: addDefaults(
      z.object({
        title: z.string().nullable(),
        style: z.object({ size: z.int(), font: z.string() }),
      }),
      { title: 'Untitled', style: { size: 12, font: 'serif' } },
    ),
  };

  it('fills missing fields at every depth', async () => {
    const storage = createStorage({ note: { style: { size: 9 } } });

    expect(await readStoredState(storage, 'note', format)).toEqual({
      title: 'Untitled',
      style: { size: 9, font: 'serif' },
    });
  });

  it('keeps a stored null', async () => {
    const storage = createStorage({ note: { title: null } });

    expect((await readStoredState(storage, 'note', format)).title).toBeNull();
  });
});

describe('migrations', () => {
  const format = {
    schema: z.object({ lines: z.array(z.string()) }),
    migrations: [
      z.object({ text: z.string() }).transform(({ text }) => ({ body: text })),
      z.object({ body: z.string() }).transform(({ body }) => ({ lines: body.split('\n') })),
    ],
  };

  it.each([
    [1, { text: 'a\nb' }],
    [2, { body: 'a\nb' }],
    [3, { lines: ['a', 'b'] }],
  ])('reads version %d', async (version, state) => {
    const storage = new MemoryStorage();
    await storage.setItem('note', JSON.stringify({ version, state }));

    expect(await readStoredState(storage, 'note', format)).toEqual({ lines: ['a', 'b'] });
  });

  it('writes the current version', async () => {
    const storage = new MemoryStorage();

    await writeStoredState(storage, 'note', format, { lines: [] });

    expect(await storage.getItem('note')).toBe('{"version":3,"state":{"lines":[]}}');
  });

  it('backs up a value that a migration rejects', async () => {
    const storage = createStorage({ note: { text: 7 } });

    await readStoredState(storage, 'note', format);

    expect(await storage.getItem('note.unreadable')).toBe('{"version":1,"state":{"text":7}}');
  });
});

describe('a state without entries', () => {
  it('keeps an earlier backup when another value is unreadable', async () => {
    const storage = createStorage({ note: { text: 2 }, 'note.unreadable': { text: 1 } });

    await readStoredState(storage, 'note', NOTE_FORMAT);

    expect((await storage.getItem('note.unreadable')).split('\n')).toEqual([
      '{"version":1,"state":{"text":1}}',
      '{"version":1,"state":{"text":2}}',
    ]);
  });

  it('restores the backup if the key holds no value', async () => {
    const storage = createStorage({ 'note.unreadable': { text: 'Old' } });

    expect(await readStoredState(storage, 'note', NOTE_FORMAT)).toEqual({ text: 'Old' });
  });

  it('prefers the value under the key to the backup', async () => {
    const storage = createStorage({ note: { text: 'New' }, 'note.unreadable': { text: 'Old' } });

    expect(await readStoredState(storage, 'note', NOTE_FORMAT)).toEqual({ text: 'New' });
  });

  it('does not restore a deleted state', async () => {
    const storage = createStorage({ note: { text: 'Old' }, 'note.unreadable': { text: 'Old' } });

    await deleteStoredState(storage, 'note');

    expect(await readStoredState(storage, 'note', NOTE_FORMAT)).toBeUndefined();
  });
});

describe('a state with entries', () => {
  it('reads the entries beside an unreadable one', async () => {
    const storage = createStorage({ list: ['a', 1, 'b'] });

    expect(await readStoredState(storage, 'list', STRING_LIST_FORMAT)).toEqual(['a', 'b']);
  });

  it('backs up an unreadable entry once across restarts', async () => {
    const storage = createStorage({ list: ['a', 1] });

    await readStoredState(storage, 'list', STRING_LIST_FORMAT);
    await readStoredState(storage, 'list', STRING_LIST_FORMAT);

    expect(await storage.getItem('list.unreadable')).toBe('{"version":1,"state":[1]}');
  });

  it('restores an overwritten entry once the format can read it', async () => {
    const storage = createStorage({ list: ['a', 1] });
    await readStoredState(storage, 'list', STRING_LIST_FORMAT);
    await writeStoredState(storage, 'list', STRING_LIST_FORMAT, ['b']);

    expect(await readStoredState(storage, 'list', MIXED_LIST_FORMAT)).toEqual([1, 'b']);
  });

  it('does not restore an entry a second time after its deletion', async () => {
    const storage = createStorage({ 'list.unreadable': ['a'] });
    await readStoredState(storage, 'list', STRING_LIST_FORMAT);
    await writeStoredState(storage, 'list', STRING_LIST_FORMAT, []);

    expect(await readStoredState(storage, 'list', STRING_LIST_FORMAT)).toEqual([]);
  });

  it('keeps the unreadable entries of a restored backup', async () => {
    const storage = createStorage({ 'list.unreadable': ['a', 1] });

    await readStoredState(storage, 'list', STRING_LIST_FORMAT);

    expect(await storage.getItem('list.unreadable')).toBe('{"version":1,"state":[1]}');
  });

  it('keeps the backup if the restored state cannot be saved', async () => {
    const storage = createStorage({ 'list.unreadable': ['a'] });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await readStoredState(storage, 'list', STRING_LIST_FORMAT);

    expect(await readStoredState(storage, 'list', STRING_LIST_FORMAT)).toEqual(['a']);
  });
});
