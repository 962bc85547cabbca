import type { Semaphore } from 'es-toolkit/promise/semaphore';

import type { Services } from '@/services/Services';

import type { DraftStore } from './DraftStore';

export type DraftServices = Pick<
  Services,
  'backend' | 'connectivity' | 'database' | 'files' | 'storage'
>;

/** The dependencies of the draft sync functions. */
export interface DraftContext {
  services: DraftServices;
  store: DraftStore;
  /** Limits the photo uploads of all drafts together. */
  uploadSemaphore: Semaphore;
  userId: string;
}
