import type { Unsubscribe } from './Services';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}
