import { setMemberTeamContract } from '@inkfold/core/contracts/members';
import type { Membership } from '@inkfold/core/documents/membership';
import type { Team } from '@inkfold/core/documents/team';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';

import { ChoiceRow } from '../ui/ChoiceRow';

interface TeamChoiceRowProps {
  title: string;
  member: Membership;
  teams: Team[];
}

export function TeamChoiceRow({ title, member, teams }: TeamChoiceRowProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { circleId, userId: memberId } = member;
  const [selectedTeamId, selectTeam] = useOptimisticValue(member.teamId, (teamId) =>
    backend.call(setMemberTeamContract, { circleId, memberId, teamId }),
  );
  return (
    <ChoiceRow
      title={title}
      icon="flag-outline"
      value={selectedTeamId}
      options={[
        { value: null, label: t('circleSettings.teams.none') },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      onChange={selectTeam}
    />
  );
}
