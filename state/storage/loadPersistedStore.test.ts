import { z } from 'zod/v4';

import { MemoryStorage } from '@/test/fakes/MemoryStorage';

import { loadPersistedStore } from './loadPersistedStore';

function loadStore(storage) {
  return loadPersistedStore(
    storage,
    'note',
    { schema: z.object({ text: z.string() }) },
    { text: '' },
  );
}

it('restores the state that an earlier store saved', async () => {
  const storage = new MemoryStorage();
  (await loadStore(storage)).setState({ text: 'Hello' });

  const store = await loadStore(storage);

  expect(store.getState()).toEqual({ text: 'Hello' });
});

it.each(['{"version":1,"sta', '{"version":2,"state":{"text":"Hello"}}'])(
  'keeps a copy of the unreadable value %s',
  async (json) => {
    const storage = new MemoryStorage();
    await storage.setItem('note', json);

    (await loadStore(storage)).setState({ text: 'New' });

    expect(await storage.getItem('note.unreadable')).toBe(json);
  },
);
