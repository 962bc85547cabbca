import { AppError } from '@inkfold/core/errors';

import type { Connectivity } from '@/services/Connectivity';
import {
  SERVER_TIME,
  type Database,
  type DocumentSpec,
  type Observer,
  type QuerySpec,
} from '@/services/Database';

type Fields = Record<string, unknown>;

/** A `Database` without security rules. While `connectivity` is offline it delivers nothing. */
export class MemoryDatabase implements Database {
  documents = new Map<string, Fields>();
  listeners = new Set<() => void>();

  constructor(public connectivity: Connectivity) {
    connectivity.subscribe(() => this.notifyListeners());
  }

  /** Writes a document as the server would. With null `fields`, deletes it. */
  putDocument(path: string, fields: Fields | null) {
    if (fields === null) this.documents.delete(path);
    else this.documents.set(path, fields);
    this.notifyListeners();
  }

  async getDocument<Value>(spec: DocumentSpec<Value>) {
    this.requireConnection();
    return this.readDocument(spec);
  }

  async listDocuments<Value>(spec: QuerySpec<Value>) {
    this.requireConnection();
    return this.runQuery(spec);
  }

  watchDocument<Value>(spec: DocumentSpec<Value>, observer: Observer<Value | null>) {
    return this.addListener(() => observer.onValue(this.readDocument(spec)));
  }

  watchQuery<Value>(spec: QuerySpec<Value>, observer: Observer<Value[]>) {
    return this.addListener(() => observer.onValue(this.runQuery(spec)));
  }

  setDocument(path: string, fields: Fields) {
    return this.setDocuments({ [path]: fields });
  }

  async setDocuments(fieldsByPath: Record<string, Fields>) {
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

  async deleteDocument(path: string) {
    this.requireConnection();
    this.putDocument(path, null);
  }

  requireConnection() {
    if (!this.connectivity.isOnline()) throw new AppError('offline', 'MemoryDatabase is offline');
  }

  readDocument<Value>({ path, schema }: DocumentSpec<Value>) {
    const fields = this.documents.get(path);
    return fields ? schema.parse({ ...fields, id: path.split('/').pop() }) : null;
  }

  runQuery<Value>({ collection, schema, where, orderBy, limit }: QuerySpec<Value>) {
    const matches = [...this.documents]
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collection)
      .filter(([, fields]) =>
        Object.entries(where).every(([name, value]) =>
          [value].flat().some((item) => item === fields[name]),
        ),
      )
      .flatMap(([path]) => this.readDocument({ path, schema }) ?? []);
    if (!orderBy) return matches.slice(0, limit);
    const { field, direction, startAfter } = orderBy;
    const getValue = (document: Value): string | number => Object(document)[field];
    const compareValues = (first: string | number, second: string | number) =>
      (Number(first > second) - Number(first < second)) * (direction === 'asc' ? 1 : -1);
    return matches
      .filter(
        (document) => startAfter === undefined || compareValues(getValue(document), startAfter) > 0,
      )
      .sort((first, second) => compareValues(getValue(first), getValue(second)))
      .slice(0, limit);
  }

  addListener(listener: () => void) {
    this.listeners.add(listener);
    if (this.connectivity.isOnline()) listener();
    return () => this.listeners.delete(listener);
  }

  notifyListeners() {
    if (this.connectivity.isOnline()) [...this.listeners].forEach((listener) => listener());
  }
}
