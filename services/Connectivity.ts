import type { Unsubscribe } from './Unsubscribe';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}
