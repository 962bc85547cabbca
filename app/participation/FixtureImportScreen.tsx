import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { FixturePreview } from '@/components/fixtures/FixturePreview';
import { FixtureSourceForm } from '@/components/fixtures/FixtureSourceForm';
import { AppBar } from '@/components/ui/AppBar';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useTeams } from '@/hooks/circles/useTeams';
import { useEvents } from '@/hooks/participation/useEvents';
import { useFixtureList } from '@/hooks/participation/useFixtureList';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';

function FixtureImport({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const teams = useTeams(circle);
  const { storedEvents } = useEvents(circle.id);
  const source = useFixtureList(circle, teams.data ?? []);
  useDiscardGuard(source.text.trim() !== '' || source.list !== null);

  if (!teams.data || !storedEvents.data) {
    return (
      <Screen header={<AppBar title={t('fixtures.import.title')} />}>
        <LoadingState state={teams.data ? storedEvents : teams} />
      </Screen>
    );
  }
  if (!source.list) return <FixtureSourceForm source={source} />;
  return (
    <FixturePreview
      circle={circle}
      membership={membership}
      list={source.list}
      teams={teams.data}
      events={storedEvents.data}
      onChangeSource={source.clearList}
    />
  );
}

export function FixtureImportScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  return (
    <CircleGate circleId={route.params.circleId} title={t('fixtures.import.title')}>
      {(ownCircle) => <FixtureImport {...ownCircle} />}
    </CircleGate>
  );
}
