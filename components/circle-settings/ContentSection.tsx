import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDatesLabels } from '@/components/participation/getDatesLabels';
import type { OwnCircle } from '@/hooks/circles/useCircles';

import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { CountriesRow } from './CountriesRow';
import { LocationRow } from './LocationRow';
import { PuzzlesRow } from './PuzzlesRow';

/** The recurring parts of a weekly paper. */
export function ContentSection({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const circleId = circle.id;
  const isEditor = isEditorRole(membership.role);
  return (
    <Section title={t('circleSettings.sections.content')}>
      <RowGroup>
        {isEditor && (
          <ListRow
            title={t('circleSettings.weekly.title')}
            subtitle={t('circleSettings.weekly.hint')}
            icon="comment-question-outline"
            onPress={() => navigation.navigate('WeeklySetup', { circleId })}
          />
        )}
        <ListRow
          title={t(getDatesLabels(circle).title)}
          subtitle={t('circleSettings.events.hint')}
          icon="calendar-heart"
          onPress={() => navigation.navigate('Events', { circleId })}
        />
        {isEditor && <PuzzlesRow circle={circle} />}
        {isEditor && <CountriesRow circle={circle} />}
        {isEditor && <LocationRow circle={circle} />}
      </RowGroup>
    </Section>
  );
}
