import { REGION } from '@inkfold/core/appIdentity';
import { onMessagePublished } from 'firebase-functions/pubsub';

import type { FunctionServices } from '../services/FunctionServices';
import { repeatDeletion } from './repeatDeletion';

/** Only the operator publishes to it, after a restore. See docs/backups.md. */
const DELETION_TOPIC = 'repeat-deletion';

export function createRecoveryFunctions(services: FunctionServices) {
  return {
    repeatDeletion: onMessagePublished({ region: REGION, topic: DELETION_TOPIC }, (event) =>
      repeatDeletion(services, event.data.message.json),
    ),
  };
}
