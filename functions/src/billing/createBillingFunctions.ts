import { REGION } from '@inkfold/core/appIdentity';
import { movePurchaseContract, verifyPurchaseContract } from '@inkfold/core/contracts/billing';
import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { movePurchase } from './movePurchase';
import { enqueueDuePurchases, recheckPurchase, recheckPurchaseTask } from './recheckPurchase';
import { handleAppleNotification, handleGoogleNotification } from './storeNotifications';
import { verifyPurchase } from './verifyPurchase';

const GOOGLE_NOTIFICATION_TOPIC = 'play-billing';

export function createBillingFunctions(services: FunctionServices) {
  return {
    verifyPurchase: createCallable(verifyPurchaseContract, (call) =>
      verifyPurchase(services, call),
    ),
    movePurchase: createCallable(movePurchaseContract, (call) => movePurchase(services, call)),
    enqueueDuePurchases: onSchedule(
      { region: REGION, schedule: 'every 60 minutes', timeoutSeconds: 540 },
      () => enqueueDuePurchases(services),
    ),
    recheckPurchase: createTaskFunction(
      recheckPurchaseTask,
      ({ purchaseId }) => recheckPurchase(services, purchaseId),
      {
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 60 },
        rateLimits: { maxConcurrentDispatches: 20, maxDispatchesPerSecond: 10 },
        timeoutSeconds: 60,
      },
    ),
    receiveAppleNotification: onRequest({ region: REGION }, async (request, response) => {
      response.sendStatus(await handleAppleNotification(services, request.body));
    }),
    receiveGoogleNotification: onMessagePublished(
      { region: REGION, topic: GOOGLE_NOTIFICATION_TOPIC, retry: true },
      (event) => handleGoogleNotification(services, event.data.message.json),
    ),
  };
}
