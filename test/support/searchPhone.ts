import type { ArchiveSearch } from '@/state/search/ArchiveSearch';

import { MemoryDatabase } from '../fakes/MemoryDatabase';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryStorage } from '../fakes/MemoryStorage';

/** Returns the in-memory services that `loadIssueSession` needs. They load no React Native module. */
export function createSearchServices() {
  const connectivity = { isOnline: () => true, subscribe: () => () => {} };
  return {
    backend: { call: () => Promise.reject(new Error('The search must call no function')) },
    connectivity,
    database: new MemoryDatabase(connectivity),
    files: new MemoryFileStore(),
    storage: new MemoryStorage(),
  };
}

export type SearchServices = ReturnType<typeof createSearchServices>;

/** Returns the ids of the items that `text` finds in the session's index. */
export function findItemIds({ search }: { search: ArchiveSearch }, text: string) {
  const { documents = [] } = search.store.getState()?.index.findDocuments({ text }) ?? {};
  return documents.map(({ id }) => id);
}

/** Returns the storage keys and file paths whose content contains `text`. */
export function findPhoneText({ storage, files }: SearchServices, text: string) {
  return [...storage.entries, ...files.contents]
    .filter(([, content]) => content.toLowerCase().includes(text.toLowerCase()))
    .map(([name]) => name);
}
