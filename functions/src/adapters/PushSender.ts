import type { PushData } from '@inkfold/core/pushData';

import type { PushOptions } from '../services/PushService';

export interface PushMessage extends Omit<PushOptions, 'deviceId'> {
  title: string;
  body: string;
  data: PushData;
  /** How long the platform keeps the message for a phone that is offline. */
  timeToLiveMs: number;
}

export interface PushFailure {
  token: string;
  /** The platform's error code. */
  reason: string;
  /** The token will never work again. */
  isTokenInvalid: boolean;
}

/** Sends to the device tokens of one platform and returns those that failed. */
export type PushSender = (tokens: string[], message: PushMessage) => Promise<PushFailure[]>;
