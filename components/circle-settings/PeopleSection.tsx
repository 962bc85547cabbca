import type { Circle } from '@inkfold/core/documents/circle';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { canHaveTeams, useTeams } from '@/hooks/circles/useTeams';
import { useReportedItems } from '@/hooks/participation/useReportedItems';

import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { ReportBadge } from './ReportBadge';

function TeamsRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useTeams(circle).data?.length;
  return (
    <ListRow
      title={t('circleSettings.teams.title')}
      subtitle={count ? t('circleSettings.teams.count', { count }) : t('circleSettings.teams.hint')}
      icon="flag-outline"
      onPress={() => navigation.navigate('Teams', { circleId: circle.id })}
    />
  );
}

function ReportsRow({ circleId }: { circleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReportedItems(circleId, 'open').data?.length;
  const subtitle = count
    ? t('circleSettings.reports.openCount', { count })
    : t('circleSettings.reports.noneOpen');
  return (
    <ListRow
      title={t('circleSettings.reports.title')}
      subtitle={count === undefined ? undefined : subtitle}
      icon="shield-alert-outline"
      trailing={<ReportBadge count={count} />}
      onPress={() => navigation.navigate('Reports', { circleId })}
    />
  );
}

export function PeopleSection({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: circleId, memberCount: count, memberLimit: limit } = circle;
  const isEditor = isEditorRole(membership.role);
  return (
    <Section title={t('circleSettings.sections.people')}>
      <RowGroup>
        <ListRow
          title={t('circleSettings.members.title')}
          subtitle={t('circleSettings.members.summary', { count, limit })}
          icon="account-multiple-outline"
          onPress={() => navigation.navigate('Members', { circleId })}
        />
        {!circle.isSpecialEdition && (
          <ListRow
            title={t('emailReaders.title')}
            subtitle={t('emailReaders.hint')}
            icon="email-outline"
            onPress={() => navigation.navigate('EmailReaders', { circleId })}
          />
        )}
        {isEditor && canHaveTeams(circle) && <TeamsRow circle={circle} />}
        {isEditor && <ReportsRow circleId={circleId} />}
        {membership.role !== 'honoree' && (
          <ListRow
            title={t('circleSettings.plan')}
            subtitle={t(`plans.tiers.${circle.planTier}`)}
            icon="star-outline"
            onPress={() => navigation.navigate('Plans', { circleId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
