import { displayNameSchema } from '@inkfold/core/contracts/auth';
import { setMemberNameContract } from '@inkfold/core/contracts/members';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useTeams } from '@/hooks/circles/useTeams';

import { PortraitRow } from '../portraits/PortraitRow';
import { RowGroup, Section } from '../ui/Section';
import { TextRow } from '../ui/TextRow';
import { TeamChoiceRow } from './TeamChoiceRow';

export function OwnMembershipSection({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const teams = useTeams(circle).data ?? [];
  return (
    <Section title={t('circleSettings.sections.own')}>
      <RowGroup>
        <TextRow
          title={t('circleSettings.ownName.title')}
          hint={t('circleSettings.ownName.hint')}
          icon="card-account-details-outline"
          value={membership.displayName}
          schema={displayNameSchema}
          saveText={(displayName) =>
            backend.call(setMemberNameContract, { circleId: circle.id, displayName })
          }
        />
        <PortraitRow circleId={circle.id} />
        {teams.length > 0 && (
          <TeamChoiceRow
            title={t('circleSettings.teams.ownTeam')}
            member={membership}
            teams={teams}
          />
        )}
      </RowGroup>
    </Section>
  );
}
