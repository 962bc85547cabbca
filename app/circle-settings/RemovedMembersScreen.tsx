import {
  listRemovedMembersContract,
  unblockMemberContract,
  type RemovedMember,
} from '@inkfold/core/contracts/members';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { AppBar } from '@/components/ui/AppBar';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useCallable } from '@/hooks/data/useAsyncData';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

export function RemovedMembersScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { formatInstantDate } = useFormatter();
  const { circleId } = route.params;
  const removed = useCallable(listRemovedMembersContract, { circleId });
  const members = removed.data?.members;

  async function unblockMember({ userId, displayName: name }: RemovedMember) {
    const isConfirmed = await requestConfirmation({
      title: t('circleSettings.removedMembers.allowTitle', { name }),
      message: t('circleSettings.removedMembers.allowMessage', { name }),
      confirmLabel: t('circleSettings.removedMembers.allow'),
    });
    if (!isConfirmed) return;
    await backend.call(unblockMemberContract, { circleId, memberId: userId });
    removed.retry();
    showToast(t('circleSettings.removedMembers.allowed', { name }));
  }

  return (
    <Screen header={<AppBar title={t('circleSettings.removedMembers.title')} />}>
      {!members && <LoadingState state={removed} />}
      {members?.length === 0 && (
        <EmptyState
          icon="account-check-outline"
          title={t('circleSettings.removedMembers.emptyTitle')}
          message={t('circleSettings.removedMembers.emptyMessage')}
        />
      )}
      {members && members.length > 0 && (
        <>
          <Hint icon="lock-outline" text={t('circleSettings.removedMembers.hint')} />
          <RowGroup>
            {members.map((member) => (
              <ActionRow
                key={member.userId}
                title={member.displayName}
                subtitle={t('circleSettings.removedMembers.removedOn', {
                  date: formatInstantDate(member.removedAt),
                })}
                leading={<Avatar userId={member.userId} name={member.displayName} />}
                performAction={() => unblockMember(member)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
