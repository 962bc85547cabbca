import { createAuthFunctions } from './auth/createAuthFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { createCircleFunctions } from './circles/createCircleFunctions';
import { createLinkFunctions } from './links/createLinkFunctions';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createPdfFunctions } from './pdf/createPdfFunctions';
import { createPublicationFunctions } from './publication/createPublicationFunctions';
import { createRemovalFunctions } from './removal/createRemovalFunctions';
import type { FunctionServices } from './services/FunctionServices';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(services: FunctionServices) {
  return {
    ...createAuthFunctions(services),
    ...createBillingFunctions(services),
    ...createCircleFunctions(services),
    ...createLinkFunctions(services),
    ...createMediaFunctions(services),
    ...createPdfFunctions(services),
    ...createPublicationFunctions(services),
    ...createRemovalFunctions(services),
  };
}
