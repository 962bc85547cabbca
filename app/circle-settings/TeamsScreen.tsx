import { createTeamContract, teamNameSchema } from '@inkfold/core/contracts/circles';
import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { AppBar } from '@/components/ui/AppBar';
import { Avatar } from '@/components/ui/Avatar';
import { OfflineBanner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Section';
import { TextRow } from '@/components/ui/TextRow';
import { useServices } from '@/context/ServicesContext';
import { useTeams } from '@/hooks/circles/useTeams';

function TeamList({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const teams = useTeams(circle);
  const circleId = circle.id;
  // Renewed only after a success, so that a retry after a timeout creates no second team.
  const [teamId, setTeamId] = useState(randomUUID);

  async function createTeam(name: string) {
    await backend.call(createTeamContract, { circleId, teamId, name });
    setTeamId(randomUUID());
  }

  if (!teams.data) return <LoadingState state={teams} />;
  return (
    <>
      {teams.data.length === 0 ? (
        <EmptyState
          icon="flag-outline"
          title={t('circleSettings.teams.emptyTitle')}
          message={t('circleSettings.teams.emptyMessage')}
        />
      ) : (
        <RowGroup>
          {teams.data.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              leading={<Avatar userId={id} name={name} />}
              onPress={() => navigation.navigate('Team', { circleId, teamId: id })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <TextRow
          title={t('circleSettings.teams.add')}
          hint={t('circleSettings.teams.addHint')}
          icon="plus"
          value=""
          schema={teamNameSchema}
          saveText={createTeam}
        />
      </RowGroup>
    </>
  );
}

export function TeamsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const title = t('circleSettings.teams.title');
  return (
    <CircleGate circleId={route.params.circleId} title={title} isForEditors>
      {({ circle }) => (
        <Screen header={<AppBar title={title} />}>
          <OfflineBanner blocksChanges />
          <TeamList circle={circle} />
        </Screen>
      )}
    </CircleGate>
  );
}
