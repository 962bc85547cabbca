import type { Services } from '@/services/Services';

import type { DraftStore } from './DraftStore';

export type DraftServices = Pick<
  Services,
  'backend' | 'connectivity' | 'database' | 'files' | 'storage'
>;

/** What the steps of a sync work with. */
export interface DraftContext {
  services: DraftServices;
  store: DraftStore;
  userId: string;
}
