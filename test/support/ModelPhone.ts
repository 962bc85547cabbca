import { AppError } from '@inkfold/core/errors';
import { createStore } from 'zustand/vanilla';

import { Drafts } from '@/state/drafts/Drafts';
import { getPostStatus } from '@/state/drafts/getPostStatus';

import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryStorage } from '../fakes/MemoryStorage';

const MAX_SETTLE_ROUND_COUNT = 1000;

/** Runs `Drafts` against a `ModelPostServer`. Each request waits in `requests` until the test decides its outcome. Needs fake timers. */
export class ModelPhone {
  storage = new MemoryStorage();
  files = new MemoryFileStore();
  connection = createStore(() => true);
  requests = [];
  /** Requests that timed out on the client, and can still reach the server. */
  lateRequests = [];
  isSnapshotDue = false;
  evictCacheEntry = async () => false;

  constructor(server) {
    this.server = server;
    server.listeners.add(() => (this.isSnapshotDue = true));
  }

  /** Simulates a process restart: discards the in-memory state and loads the stored state. */
  async restart() {
    this.stop?.();
    this.lateRequests.push(...this.requests.splice(0));
    this.drafts = await Drafts.load(this.createServices(), 'anna', () => this.evictCacheEntry());
    this.stop = this.drafts.start(() => this.server.isMember);
  }

  setOnline(isOnline) {
    this.connection.setState(isOnline);
  }

  sendRequest(run) {
    if (!this.connection.getState()) return Promise.reject(new AppError('offline', 'Offline'));
    return new Promise((resolve, reject) => this.requests.push({ run, resolve, reject }));
  }

  /** `outcome`: `delivered`, `responseLost` or `delayed`. */
  finishRequest(outcome = 'delivered') {
    const request = this.requests.shift();
    if (!request) return;
    if (outcome !== 'delivered') request.reject(new AppError('timeout', 'No response'));
    if (outcome === 'delayed') this.lateRequests.push(request);
    else this.runRequest(request);
  }

  /** For a sync that retries indefinitely, and so never settles. */
  async finishRequests(requestCount) {
    for (let index = 0; index < requestCount; index++) {
      await jest.advanceTimersByTimeAsync(60_000);
      this.finishRequest();
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  deliverLateRequest() {
    const request = this.lateRequests.shift();
    if (request) this.runRequest({ run: request.run, resolve() {}, reject() {} });
  }

  runRequest({ run, resolve, reject }) {
    try {
      resolve(run());
    } catch (error) {
      reject(error);
    }
  }

  deliverSnapshot() {
    if (!this.isSnapshotDue || !this.connection.getState()) return;
    this.isSnapshotDue = false;
    this.observer.onValue(this.server.queryPosts(this.querySpec));
  }

  /** Delivers requests and snapshots, and runs timers, until nothing is left to do. */
  async settle() {
    for (let roundCount = 0; roundCount < MAX_SETTLE_ROUND_COUNT; roundCount++) {
      this.deliverSnapshot();
      await jest.advanceTimersByTimeAsync(60_000);
      if (this.requests.length === 0) return;
      this.finishRequest();
    }
    throw new Error(`The sync did not settle within ${MAX_SETTLE_ROUND_COUNT} rounds`);
  }

  async writeDraft(body, id = 'draft') {
    this.drafts.openDraft(id, 'home');
    await this.drafts.editFields(id, { body });
  }

  async submitPost(body) {
    await this.writeDraft(body);
    await this.drafts.submitDraft('draft');
    await this.drafts.closeDraft('draft');
    await this.settle();
  }

  getStatus(id = 'draft') {
    const { drafts, activities } = this.drafts.store.state.getState();
    const isOnline = this.connection.getState();
    return getPostStatus(drafts[id], activities[id] ?? {}, this.server.getCircle(), isOnline);
  }

  addPhoto(id, ...uris) {
    const result = { status: 'picked', photos: uris.map((uri) => ({ uri })), unreadableCount: 0 };
    return this.drafts.pickPhotos(id, async () => result);
  }

  createServices() {
    const { server, connection } = this;
    return {
      storage: this.storage,
      files: this.files,
      connectivity: { isOnline: connection.getState, subscribe: connection.subscribe },
      backend: { call: ({ name }, request) => this.sendRequest(() => server[name](request)) },
      database: {
        setDocuments: (fieldsByPath) => this.sendRequest(() => server.setDocuments(fieldsByPath)),
        getDocument: (spec) => this.sendRequest(() => server.getDocument(spec)),
        listDocuments: (spec) => this.sendRequest(() => server.listDocuments(spec)),
        watchQuery: (spec, observer) => {
          this.querySpec = spec;
          this.observer = observer;
          this.isSnapshotDue = true;
          return () => {};
        },
      },
    };
  }
}

export async function startPhone(server) {
  const phone = new ModelPhone(server);
  await phone.restart();
  return phone;
}
