import { AppError } from '@inkfold/core/errors';

import { SERVER_TIME } from '@/services/Database';

/** A `Database` without security rules. While `connectivity` is offline it delivers nothing. */
export class MemoryDatabase {
  documents = new Map();
  listeners = new Set();

  constructor(connectivity) {
    this.connectivity = connectivity;
    connectivity.subscribe(() => this.notifyListeners());
  }

  /** Writes a document as the server would. With null `fields`, deletes it. */
  putDocument(path, fields) {
    if (fields === null) this.documents.delete(path);
    else this.documents.set(path, fields);
    this.notifyListeners();
  }

  async getDocument(spec) {
    this.requireConnection();
    return this.readDocument(spec);
  }

  async listDocuments(spec) {
    this.requireConnection();
    return this.runQuery(spec);
  }

  watchDocument(spec, observer) {
    return this.addListener(() => observer.onValue(this.readDocument(spec)));
  }

  watchQuery(spec, observer) {
    return this.addListener(() => observer.onValue(this.runQuery(spec)));
  }

  setDocument(path, fields) {
    return this.setDocuments({ [path]: fields });
  }

  async setDocuments(fieldsByPath) {
    this.requireConnection();
    for (const [path, fields] of Object.entries(fieldsByPath)) {
      const entries = Object.entries(fields).map(([name, value]) => [
        name,
        value === SERVER_TIME ? Date.now() : value,
      ]);
      this.documents.set(path, { ...this.documents.get(path), ...Object.fromEntries(entries) });
    }
    this.notifyListeners();
  }

  async deleteDocument(path) {
    this.requireConnection();
    this.putDocument(path, null);
  }

  requireConnection() {
    if (!this.connectivity.isOnline()) throw new AppError('offline', 'MemoryDatabase is offline');
  }

  readDocument({ path, schema }) {
    const fields = this.documents.get(path);
    return fields ? schema.parse({ ...fields, id: path.split('/').pop() }) : null;
  }

  runQuery({ collection, schema, where, orderBy, limit }) {
    const matches = [...this.documents]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collection)
      .filter(([, fields]) =>
        Object.entries(where).every(([name, value]) => [value].flat().includes(fields[name])),
      )
      .map(([path]) => this.readDocument({ path, schema }));
    if (!orderBy) return matches.slice(0, limit);
    const { field, direction, startAfter } = orderBy;
    const compareValues = (first, second) =>
      (Number(first > second) - Number(first < second)) * (direction === 'asc' ? 1 : -1);
    return matches
      .filter(
        (document) => startAfter === undefined || compareValues(document[field], startAfter) > 0,
      )
      .sort((first, second) => compareValues(first[field], second[field]))
      .slice(0, limit);
  }

  addListener(listener) {
    this.listeners.add(listener);
    if (this.connectivity.isOnline()) listener();
    return () => this.listeners.delete(listener);
  }

  notifyListeners() {
    if (this.connectivity.isOnline()) [...this.listeners].forEach((listener) => listener());
  }
}
