import type { CircleDate, EventFields } from '@inkfold/core/calendar/CircleDate';
import { updateEventContract } from '@inkfold/core/contracts/calendar';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { sendEvent } from '@/state/participation/contributionWrites';
import { clearUnsentTexts, getUnsentTextKey } from '@/state/participation/unsentTextStore';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

interface EventActions {
  /** Another member's event goes through the server, and so needs a connection. */
  saveEvent(fields: Omit<EventFields, 'id' | 'createdBy'>): Promise<void>;
  /** Asks first. */
  deleteEvent(event: CircleDate): Promise<void>;
}

/** `event` is undefined for a new one. A successful action calls `onDone` and clears the form's input. */
export function useEventActions(
  circleId: string,
  event: CircleDate | undefined,
  onDone: () => void,
): EventActions {
  const { t } = useTranslation();
  const { backend } = useServices();
  const session = useSession();

  function finishAction(message: string) {
    onDone();
    clearUnsentTexts(session.unsentTexts, getUnsentTextKey(circleId, 'event', event?.id ?? 'new'));
    showToast(message);
  }

  return {
    async saveEvent(fields) {
      if (event && event.authorId !== session.userId) {
        await backend.call(updateEventContract, { ...fields, circleId, eventId: event.id });
      } else {
        await sendEvent(session, { ...fields, circleId, id: event?.id ?? randomUUID() });
      }
      finishAction(t('participation.events.saved'));
    },
    async deleteEvent({ id, title, authorId }) {
      const isOwn = authorId === session.userId;
      const isConfirmed = await requestConfirmation({
        title: t('participation.events.deleteTitle', { title }),
        message: t(`participation.events.${isOwn ? 'deleteOwnMessage' : 'deleteOtherMessage'}`),
        confirmLabel: t('participation.events.deleteConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await session.outbox.removeEvent(circleId, id);
      finishAction(t('participation.events.deleted'));
    },
  };
}
