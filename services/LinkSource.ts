import type { Unsubscribe } from './Unsubscribe';

export interface LinkSource {
  /** Calls `listener` with the URL that started the app, if any, and with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
