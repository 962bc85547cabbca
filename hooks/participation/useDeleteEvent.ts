import { removeEventContract } from '@inkfold/core/contracts/removal';
import type { CircleEvent } from '@inkfold/core/documents/event';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { withdrawContribution } from '@/state/participation/contributionWrites';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { useToastAction, type Action } from '../data/useAction';

/** Asks first. The creator deletes through the outbox; an editor removes another member's event through the server. */
export function useDeleteEvent(onDeleted: () => void): Action<[CircleEvent]> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const session = useSession();
  return useToastAction(async (event) => {
    const isOwn = event.createdBy === session.userId;
    const isConfirmed = await requestConfirmation({
      title: t('participation.events.deleteTitle', { title: event.title }),
      message: t(`participation.events.${isOwn ? 'deleteOwnMessage' : 'deleteOtherMessage'}`),
      confirmLabel: t('participation.events.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isOwn) await withdrawContribution(session, 'event', event);
    else await backend.call(removeEventContract, { circleId: event.circleId, eventId: event.id });
    onDeleted();
    showToast(t('participation.events.deleted'));
  });
}
