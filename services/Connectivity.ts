import type { Unsubscribe } from './Unsubscribe';

export interface Connectivity {
  /** In `Services`, false also if the phone has a network on which the server is unreachable. */
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}
