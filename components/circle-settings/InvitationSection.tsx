import { updateSpecialEditionContract } from '@inkfold/core/contracts/specialEditions';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { canInviteMembers } from '@inkfold/core/invites/invitePermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useUpdateCircle, type OwnCircle } from '@/hooks/circles/useCircles';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useNow } from '@/hooks/ui/useNow';

import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const VALIDITY_DAY_COUNTS = [30, 365] as const;

/** Renders nothing for a user who cannot invite. */
export function InvitationSection({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const canInvite = canInviteMembers(circle, membership, useNow());
  const circleId = circle.id;
  const updateCircle = useUpdateCircle(circleId);
  const [isInvitingAllowed, setIsInvitingAllowed] = useOptimisticValue(
    circle.canMembersInvite,
    (canMembersInvite) =>
      circle.isSpecialEdition
        ? backend.call(updateSpecialEditionContract, { circleId, canMembersInvite })
        : updateCircle({ canMembersInvite }),
  );
  const [validityDays, setValidityDays] = useOptimisticValue(
    circle.inviteValidityDays,
    (inviteValidityDays) => updateCircle({ inviteValidityDays }),
  );
  const isEditor = isEditorRole(membership.role);
  if (!canInvite) return null;

  return (
    <Section title={t('circleSettings.sections.invitations')}>
      <RowGroup>
        <ListRow
          title={t('circleSettings.invitations.invite')}
          icon="account-plus-outline"
          onPress={() => navigation.navigate('Invite', { circleId })}
        />
        {isEditor && (
          <SwitchRow
            title={t('circleSettings.invitations.membersMayInvite')}
            subtitle={t('circleSettings.invitations.membersMayInviteHint')}
            icon="share-variant-outline"
            value={isInvitingAllowed}
            onChange={setIsInvitingAllowed}
          />
        )}
        {isEditor && !circle.isSpecialEdition && (
          <ChoiceRow
            title={t('circleSettings.invitations.validity')}
            icon="timer-sand"
            value={validityDays}
            options={VALIDITY_DAY_COUNTS.map((dayCount) => ({
              value: dayCount,
              label: t(`circleSettings.invitations.days${dayCount}`),
            }))}
            onChange={setValidityDays}
          />
        )}
      </RowGroup>
    </Section>
  );
}
