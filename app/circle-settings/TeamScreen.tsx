import {
  deleteTeamContract,
  renameTeamContract,
  teamNameSchema,
} from '@inkfold/core/contracts/circles';
import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { TeamMembers } from '@/components/circle-settings/TeamMembers';
import { ActionRow } from '@/components/ui/ActionRow';
import { AppBar } from '@/components/ui/AppBar';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TextRow } from '@/components/ui/TextRow';
import { useServices } from '@/context/ServicesContext';
import { useTeams } from '@/hooks/circles/useTeams';
import { requestConfirmation } from '@/state/ui/confirmationStore';

function TeamDetails({ circle, teamId }: { circle: Circle; teamId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const teams = useTeams(circle);
  const team = teams.data?.find(({ id }) => id === teamId);
  const request = { circleId: circle.id, teamId };

  async function deleteTeam(name: string) {
    const isConfirmed = await requestConfirmation({
      title: t('circleSettings.teams.deleteTitle', { name }),
      message: t('circleSettings.teams.deleteMessage'),
      confirmLabel: t('circleSettings.teams.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.call(deleteTeamContract, request);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!team) {
    return (
      <Screen header={<AppBar title={t('circleSettings.teams.team')} />}>
        {teams.data ? <Banner message={t('errors.notFound')} /> : <LoadingState state={teams} />}
      </Screen>
    );
  }
  return (
    <Screen header={<AppBar title={team.name} />} isScrollDisabled>
      <TeamMembers
        team={team}
        nameRow={
          <TextRow
            title={t('circleSettings.teams.name')}
            icon="format-title"
            value={team.name}
            schema={teamNameSchema}
            saveText={(name) => backend.call(renameTeamContract, { ...request, name })}
          />
        }
        deleteRow={
          <ActionRow
            title={t('circleSettings.teams.delete')}
            icon="trash-can-outline"
            isDestructive
            performAction={() => deleteTeam(team.name)}
          />
        }
      />
    </Screen>
  );
}

export function TeamScreen({ route }: StaticScreenProps<{ circleId: string; teamId: string }>) {
  const { t } = useTranslation();
  const { circleId, teamId } = route.params;
  return (
    <CircleGate circleId={circleId} title={t('circleSettings.teams.team')} isForEditors>
      {({ circle }) => <TeamDetails circle={circle} teamId={teamId} />}
    </CircleGate>
  );
}
