import { sortBy } from 'es-toolkit/array/sortBy';

import type { Photo } from '../primitives';
import type { SearchDocument } from './SearchDocument';
import { listSpellings } from './searchTerms';

/** An author, or a person without an account for whom an author wrote. */
export interface SearchPerson {
  /** The user id, or else the name in lower case. */
  id: string;
  name: string;
  portrait?: Photo;
}

export function isByPerson(document: SearchDocument, { id, name }: SearchPerson): boolean {
  const { authorId, authorName, bylineName } = document;
  return (
    (authorId || authorName.toLowerCase()) === id || bylineName.toLowerCase() === name.toLowerCase()
  );
}

/** Returns each author under their latest name, and each byline that is no author's name. */
export function listSearchPeople(documents: readonly SearchDocument[]): SearchPerson[] {
  const latestDocuments = new Map<string, SearchDocument>();
  const bylines = new Map<string, string>();
  for (const document of documents) {
    const { authorId, authorName, bylineName, issue } = document;
    if (bylineName) bylines.set(bylineName.toLowerCase(), bylineName);
    const id = authorId || authorName.toLowerCase();
    const latestTime = latestDocuments.get(id)?.issue.publishAt ?? -Infinity;
    if (authorName && issue.publishAt > latestTime) latestDocuments.set(id, document);
  }
  const authors = Array.from(latestDocuments, ([id, { authorName, portrait }]) => ({
    id,
    name: authorName,
    portrait,
  }));
  for (const { name } of authors) bylines.delete(name.toLowerCase());
  const people = [...authors, ...Array.from(bylines, ([id, name]) => ({ id, name }))];
  return sortBy(people, [({ name }) => name.normalize('NFD').toLowerCase()]);
}

/** Returns the people whose name contains `text`, ignoring case and accents. */
export function filterPeople(people: SearchPerson[], text: string): SearchPerson[] {
  const spellings = listSpellings(text.trim());
  const containsText = (name: string) => spellings.some((spelling) => name.includes(spelling));
  return people.filter(({ name }) => listSpellings(name).some(containsText));
}
