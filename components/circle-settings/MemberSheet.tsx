import {
  removeMemberContract,
  setMemberRoleContract,
  transferEditorRoleContract,
} from '@inkfold/core/contracts/members';
import { isEditorRole, type Membership } from '@inkfold/core/documents/membership';
import type { Team } from '@inkfold/core/documents/team';
import { canChangeRole, canRemoveMember } from '@inkfold/core/members/memberPermissions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useRemovePortraits } from '@/hooks/circles/usePortraits';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { MemberAvatar } from '../circles/MemberAvatar';
import { ActionRow } from '../ui/ActionRow';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { TeamChoiceRow } from './TeamChoiceRow';

interface MemberSheetProps {
  viewer: Membership;
  member: Membership;
  teams: Team[];
  isOpen: boolean;
  onClose(): void;
}

function MemberActions({ viewer, member, teams, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const request = { circleId: member.circleId, memberId: member.userId };
  const name = member.displayName;
  const removePortraits = useRemovePortraits();
  const [isCoEditor, setIsCoEditor] = useOptimisticValue(member.role === 'coEditor', (isOn) =>
    backend.call(setMemberRoleContract, { ...request, role: isOn ? 'coEditor' : 'member' }),
  );

  async function transferEditorRole() {
    const isConfirmed = await requestConfirmation({
      title: t('circleSettings.members.handOverTitle', { name }),
      message: t('circleSettings.members.handOverMessage', { name }),
      confirmLabel: t('circleSettings.members.handOver'),
    });
    if (!isConfirmed) return;
    await backend.call(transferEditorRoleContract, request);
    onClose();
    showToast(t('circleSettings.members.handedOver', { name }));
  }

  async function removeMember() {
    const isConfirmed = await requestConfirmation({
      title: t('circleSettings.members.removeTitle', { name }),
      message: t('circleSettings.members.removeMessage', { name }),
      confirmLabel: t('circleSettings.members.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.call(removeMemberContract, request);
    onClose();
    showToast(t('circleSettings.members.removed', { name }));
  }

  return (
    <View>
      {teams.length > 0 && (
        <TeamChoiceRow title={t('circleSettings.teams.team')} member={member} teams={teams} />
      )}
      {canChangeRole(viewer, member) && (
        <>
          <SwitchRow
            title={t('common.roles.coEditor')}
            subtitle={t('circleSettings.members.coEditorHint')}
            icon="account-edit-outline"
            value={isCoEditor}
            onChange={setIsCoEditor}
          />
          <ActionRow
            title={t('circleSettings.members.handOver')}
            subtitle={t('circleSettings.members.handOverHint')}
            icon="fountain-pen-tip"
            performAction={transferEditorRole}
          />
        </>
      )}
      {member.portrait && isEditorRole(viewer.role) && (
        <ActionRow
          title={t('portraits.remove')}
          icon="image-off-outline"
          performAction={() =>
            removePortraits([member], t('portraits.removeMemberTitle', { name }))
          }
        />
      )}
      {canRemoveMember(viewer, member) && (
        <ActionRow
          title={t('circleSettings.members.remove')}
          icon="account-remove-outline"
          isDestructive
          performAction={removeMember}
        />
      )}
    </View>
  );
}

/** What an editor can change about one member. */
export function MemberSheet(props: MemberSheetProps) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatter();
  const { member, isOpen, onClose } = props;
  const header = (
    <Row style={styles.fill}>
      <MemberAvatar member={member} size={52} />
      <View style={styles.fill}>
        <AppText variant="heading" role="heading">
          {member.displayName}
        </AppText>
        <AppText variant="small" color="muted">
          {t('circleSettings.members.joined', { date: formatInstantDate(member.joinedAt) })}
        </AppText>
      </View>
    </Row>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={member.displayName} header={header}>
      <MemberActions key={member.id} {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
