import { isEditorRole } from '@inkfold/core/documents/membership';
import { ENTITLEMENTS, getPhotoExpiryTime } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { GuestRows } from './GuestRows';

/** The organiser's tools for a special edition. Renders nothing for guests and the honoree. */
export function EditionPanel({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  if (!isEditorRole(membership.role)) return null;

  const { id: circleId, honoree, openIssue, latestIssue } = circle;
  const photoExpiryTime = latestIssue && getPhotoExpiryTime(circle, latestIssue.publishAt);
  const upgradeHint = photoExpiryTime
    ? t('specialEdition.panel.photoExpiry', { date: formatInstantDate(photoExpiryTime) })
    : t('specialEdition.panel.upgradeHint', { guestLimit: ENTITLEMENTS.special.memberLimit });
  return (
    <Section title={t('specialEdition.panel.title')}>
      {openIssue && <GuestRows circle={circle} />}
      <RowGroup>
        <ListRow
          icon="gift-outline"
          title={t('specialEdition.gift.title')}
          subtitle={t('specialEdition.gift.hint', { honoree })}
          onPress={() => navigation.navigate('Gift', { circleId })}
        />
        {openIssue && (
          <ListRow
            icon="pencil-outline"
            title={t('specialEdition.panel.edit')}
            subtitle={t('specialEdition.panel.editHint')}
            onPress={() => navigation.navigate('EditionSetup', { circleId })}
          />
        )}
        {circle.planTier === 'free' && (
          <ListRow
            icon="star-four-points-outline"
            title={t('specialEdition.panel.upgrade')}
            subtitle={upgradeHint}
            onPress={() => navigation.navigate('Plans', { circleId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
