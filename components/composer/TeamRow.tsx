import type { Team } from '@inkfold/core/documents/team';
import { useTranslation } from 'react-i18next';

import { useDraftField } from '@/hooks/drafts/useDrafts';

import { ChoiceRow } from '../ui/ChoiceRow';

export function TeamRow({ draftId, teams }: { draftId: string; teams: Team[] }) {
  const { t } = useTranslation();
  const [teamId, setTeamId] = useDraftField(draftId, 'teamId');
  return (
    <ChoiceRow<string | null>
      icon="account-group-outline"
      title={t('composer.team')}
      value={teamId}
      options={[
        { value: null, label: t('composer.noTeam') },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      onChange={setTeamId}
    />
  );
}
