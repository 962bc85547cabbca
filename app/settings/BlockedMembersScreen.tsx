import type { Block } from '@inkfold/core/documents/block';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { AppBar } from '@/components/ui/AppBar';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Section';
import { useSession } from '@/context/SessionContext';
import { useBlocks } from '@/hooks/participation/useBlocks';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { withdrawBlock } from '@/state/participation/blockWrites';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { formatInstantDate } = useFormatter();
  const blocks = useBlocks();

  async function unblockMember(block: Block) {
    const name = block.displayName;
    const isConfirmed = await requestConfirmation({
      title: t('settings.blocks.unblockTitle', { name }),
      message: t('settings.blocks.unblockMessage'),
      confirmLabel: t('settings.blocks.unblock'),
    });
    if (!isConfirmed) return;
    await withdrawBlock(session, block);
    showToast(t('settings.blocks.unblocked', { name }));
  }

  return (
    <Screen header={<AppBar title={t('settings.blocks.title')} />}>
      {!blocks.data && <LoadingState state={blocks} />}
      {blocks.data?.length === 0 && (
        <EmptyState
          icon="account-check-outline"
          title={t('settings.blocks.emptyTitle')}
          message={t('settings.blocks.emptyMessage')}
        />
      )}
      {blocks.data && blocks.data.length > 0 && (
        <>
          <Hint icon="lock-outline" text={t('settings.blocks.hint')} />
          <RowGroup>
            {blocks.data.map((block) => (
              <ActionRow
                key={block.id}
                title={block.displayName}
                subtitle={t('settings.blocks.blockedOn', {
                  date: formatInstantDate(block.updatedAt),
                })}
                leading={<Avatar userId={block.blockedId} name={block.displayName} />}
                performAction={() => unblockMember(block)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
