import { deleteCircleContract } from '@inkfold/core/contracts/circles';
import { leaveCircleContract } from '@inkfold/core/contracts/members';
import type { Membership } from '@inkfold/core/documents/membership';
import { canDeleteCircle } from '@inkfold/core/members/memberPermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useLiveData } from '@/hooks/data/useLiveData';
import { useExitNotes } from '@/hooks/plans/useExitNotes';
import { getMembersSource } from '@/services/queries/circleSources';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { ActionRow } from '../ui/ActionRow';
import { RowGroup } from '../ui/Section';
import { SheetRow } from '../ui/SheetRow';
import { MemberPicker } from './MemberPicker';

/** Leaving the circle, and for its editor, deleting it. */
export function LeaveAndDeleteRows({ circle, membership }: OwnCircle) {
  const { id: circleId, name } = circle;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const { membershipNotices } = useSession();
  const notes = useExitNotes(circle);
  const isEditor = membership.role === 'editor';
  // `circle.memberCount` counts only the guests of a special edition.
  const { data: firstMembers } = useLiveData(isEditor ? getMembersSource(circleId, 2) : null);
  const isLastMember = firstMembers?.length === 1;
  const leaveRow = { title: t('circleSettings.leave.action'), icon: 'exit-to-app' } as const;

  // Before the first issue there is no paper to download, only the editor's own posts.
  const exportOffer = {
    label: t(circle.latestIssue ? 'dataExport.downloadFirst' : 'dataExport.account.title'),
    onPress: () => navigation.navigate('DataExport', circle.latestIssue ? { circleId } : {}),
  };
  const deletionNotes = [...notes.deletion, t('dataExport.paper.deletionNote')];

  function showCircles(message: string) {
    navigation.navigate('Tabs', { screen: 'Circles' }, { pop: true });
    showToast(message);
  }

  function listLeaveParagraphs(successor?: Membership): string[] {
    if (isLastMember) return [t('circleSettings.leave.lastMemberMessage'), ...deletionNotes];
    const message = successor
      ? t('circleSettings.leave.successorMessage', { name: successor.displayName })
      : t('circleSettings.leave.message');
    return [message, ...notes.leaving];
  }

  async function leaveCircle(successor?: Membership) {
    const isConfirmed = await requestConfirmation({
      title: t('circleSettings.leave.title', { name }),
      message: listLeaveParagraphs(successor).join('\n\n'),
      confirmLabel: t('circleSettings.leave.confirm'),
      isDestructive: true,
      alternative: isLastMember ? exportOffer : undefined,
    });
    if (!isConfirmed) return;
    const request = { circleId, successorId: successor?.userId ?? null };
    await membershipNotices.runExit(circleId, () => backend.call(leaveCircleContract, request));
    showCircles(t('circleSettings.leave.done', { name }));
  }

  async function deleteCircle() {
    const isConfirmed = await requestConfirmation({
      title: t('circleSettings.deletion.title', { name }),
      message: [t('circleSettings.deletion.message'), ...deletionNotes].join('\n\n'),
      confirmLabel: t('circleSettings.deletion.confirm'),
      isDestructive: true,
      alternative: exportOffer,
    });
    if (!isConfirmed) return;
    await membershipNotices.runExit(circleId, () =>
      backend.call(deleteCircleContract, { circleId }),
    );
    showCircles(t('circleSettings.deletion.done', { name }));
  }

  return (
    <RowGroup>
      {isEditor && !isLastMember ? (
        <SheetRow {...leaveRow} sheetTitle={t('circleSettings.leave.successorTitle')} isDestructive>
          {() => (
            <MemberPicker
              circleId={circleId}
              isEligible={({ role }) => role !== 'editor'}
              pickMember={leaveCircle}
            />
          )}
        </SheetRow>
      ) : (
        <ActionRow {...leaveRow} isDestructive performAction={leaveCircle} />
      )}
      {canDeleteCircle(membership) && (
        <ActionRow
          title={t('circleSettings.deletion.action')}
          icon="trash-can-outline"
          isDestructive
          performAction={deleteCircle}
        />
      )}
    </RowGroup>
  );
}
