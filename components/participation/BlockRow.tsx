import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { sendBlock } from '@/state/participation/blockWrites';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { ActionRow } from '../ui/ActionRow';

interface BlockRowProps {
  circleId: string;
  authorId: string;
  authorName: string;
  onBlocked(): void;
}

export function BlockRow({ circleId, authorId, authorName, onBlocked }: BlockRowProps) {
  const { t } = useTranslation();
  const session = useSession();
  const name = authorName || t('common.roles.member');

  async function blockAuthor() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.blocks.confirmTitle', { name }),
      message: t('settings.blocks.confirmMessage', { name }),
      confirmLabel: t('settings.blocks.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendBlock(session, { circleId, blockedId: authorId, displayName: name });
    onBlocked();
    showToast(t('settings.blocks.blocked', { name }));
  }

  return (
    <ActionRow
      icon="account-cancel-outline"
      title={t('settings.blocks.action')}
      performAction={blockAuthor}
    />
  );
}
