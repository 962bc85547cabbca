import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { getKindIcon } from './getKindIcon';
import { PersonList } from './PersonList';
import type { FilterOptions } from './SearchFilters';

/** Starts a search by a kind or a person, without typing. */
export function SearchSuggestions({ circleId, kinds, people, onChangeQuery }: FilterOptions) {
  const { t } = useTranslation();
  if (kinds.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <Column gap="xl">
      <Section title={t('search.browseKinds')}>
        <Row gap="sm" isWrapping>
          {kinds.map((kind) => (
            <Chip
              key={kind}
              icon={getKindIcon(kind)}
              label={t(`search.kinds.${kind}`)}
              onPress={() => onChangeQuery({ kind })}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('search.browsePeople')}>
        <PersonList
          circleId={circleId}
          people={people}
          onSelect={(person) => onChangeQuery({ person })}
        />
      </Section>
    </Column>
  );
}
