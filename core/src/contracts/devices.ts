import { z } from 'zod/v4';

import type { Contract } from './Contract';

/** An APNs token on iOS and an FCM token on Android. */
export const deviceTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  value: z.string().regex(/^[\w:.-]{1,4096}$/),
});

export const registerDeviceContract = {
  name: 'registerDevice',
  request: z.object({ token: deviceTokenSchema }),
  response: z.object({}),
} satisfies Contract;

export const unregisterDeviceContract = {
  name: 'unregisterDevice',
  request: z.object({ token: deviceTokenSchema }),
  response: z.object({}),
} satisfies Contract;
