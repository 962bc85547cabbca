import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { CircleSummaryCard } from '@/components/circle-settings/CircleSummaryCard';
import { ContentSection } from '@/components/circle-settings/ContentSection';
import { InvitationSection } from '@/components/circle-settings/InvitationSection';
import { LeaveAndDeleteRows } from '@/components/circle-settings/LeaveAndDeleteRows';
import { OwnMembershipSection } from '@/components/circle-settings/OwnMembershipSection';
import { PaperSection } from '@/components/circle-settings/PaperSection';
import { PeopleSection } from '@/components/circle-settings/PeopleSection';
import { AppBar } from '@/components/ui/AppBar';
import { OfflineBanner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Section';
import type { OwnCircle } from '@/hooks/circles/useCircles';

function CircleSettings(ownCircle: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { circle, membership } = ownCircle;
  const isEditor = isEditorRole(membership.role);
  const isWeekly = !circle.isSpecialEdition;
  return (
    <Screen header={<AppBar title={t('circleSettings.title')} />}>
      <OfflineBanner blocksChanges />
      <CircleSummaryCard {...ownCircle} />
      {isEditor && !isWeekly && circle.openIssue && (
        <RowGroup>
          <ListRow
            title={t('circleSettings.edition.title')}
            subtitle={t('circleSettings.edition.hint')}
            icon="gift-outline"
            onPress={() => navigation.navigate('EditionSetup', { circleId: circle.id })}
          />
        </RowGroup>
      )}
      {isEditor && isWeekly && <PaperSection circle={circle} />}
      <PeopleSection {...ownCircle} />
      {isWeekly && <ContentSection {...ownCircle} />}
      <InvitationSection {...ownCircle} />
      <OwnMembershipSection {...ownCircle} />
      {isEditor && (
        <RowGroup>
          <ListRow
            title={t('dataExport.paper.title')}
            subtitle={t(isWeekly ? 'dataExport.paper.hint' : 'dataExport.edition.hint')}
            icon="download-outline"
            onPress={() => navigation.navigate('DataExport', { circleId: circle.id })}
          />
        </RowGroup>
      )}
      <LeaveAndDeleteRows {...ownCircle} />
    </Screen>
  );
}

export function CircleSettingsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  return (
    <CircleGate circleId={route.params.circleId} title={t('circleSettings.title')}>
      {(ownCircle) => <CircleSettings {...ownCircle} />}
    </CircleGate>
  );
}
