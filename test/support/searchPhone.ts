import { MemoryDatabase } from '../fakes/MemoryDatabase';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryStorage } from '../fakes/MemoryStorage';

/** Returns the in-memory services that `loadIssueSession` needs. They load no React Native module. */
export function createSearchServices() {
  const connectivity = { isOnline: () => true, subscribe: () => () => {} };
  return {
    connectivity,
    database: new MemoryDatabase(connectivity),
    files: new MemoryFileStore(),
    storage: new MemoryStorage(),
  };
}

/** Returns the ids of the items that `text` finds in the session's index. */
export function findItemIds({ search }, text) {
  const { documents = [] } = search.store.getState()?.index.findDocuments({ text }) ?? {};
  return documents.map(({ id }) => id);
}

/** Returns the storage keys and file paths whose content contains `text`. */
export function findPhoneText({ storage, files }, text) {
  return [...storage.entries, ...files.contents]
    .filter(([, content]) => content.toLowerCase().includes(text.toLowerCase()))
    .map(([name]) => name);
}
