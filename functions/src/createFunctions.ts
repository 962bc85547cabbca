import { createAuthFunctions } from './auth/createAuthFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { createCircleFunctions } from './circles/createCircleFunctions';
import { createCorrectionFunctions } from './corrections/createCorrectionFunctions';
import { createExportFunctions } from './exports/createExportFunctions';
import { createGuestFunctions } from './guests/createGuestFunctions';
import { createGuestRoutes } from './guests/createGuestRoutes';
import { createInvitationRoutes } from './invitations/createInvitationRoutes';
import { createLegalRoutes } from './legal/createLegalRoutes';
import { createLinkFunctions } from './links/serveLinks';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createModerationFunctions } from './moderation/createModerationFunctions';
import { createModerationRoutes } from './moderation/createModerationRoutes';
import { createParticipationFunctions } from './participation/createParticipationFunctions';
import { createPdfFunctions } from './pdf/createPdfFunctions';
import { createPortraitFunctions } from './portraits/createPortraitFunctions';
import { createPublicationFunctions } from './publication/createPublicationFunctions';
import { createReaderFunctions } from './readers/createReaderFunctions';
import { createReaderRoutes } from './readers/createReaderRoutes';
import { createRecoveryFunctions } from './recovery/createRecoveryFunctions';
import { createReminderFunctions } from './reminders/createReminderFunctions';
import { createRemovalFunctions } from './removal/createRemovalFunctions';
import type { FunctionServices } from './services/FunctionServices';

/** Returns every Cloud Function, keyed by its deployed name. */
export function createFunctions(services: FunctionServices) {
  return {
    ...createAuthFunctions(services),
    ...createBillingFunctions(services),
    ...createCircleFunctions(services),
    ...createCorrectionFunctions(services),
    ...createExportFunctions(services),
    ...createGuestFunctions(services),
    ...createLinkFunctions(services, [
      ...createGuestRoutes(services),
      ...createInvitationRoutes(services),
      ...createLegalRoutes(services),
      ...createModerationRoutes(services),
      ...createReaderRoutes(services),
    ]),
    ...createMediaFunctions(services),
    ...createModerationFunctions(services),
    ...createParticipationFunctions(services),
    ...createPdfFunctions(services),
    ...createPortraitFunctions(services),
    ...createPublicationFunctions(services),
    ...createReaderFunctions(services),
    ...createRecoveryFunctions(services),
    ...createReminderFunctions(services),
    ...createRemovalFunctions(services),
  };
}
