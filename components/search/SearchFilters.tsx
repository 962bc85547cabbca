import type { SearchKind } from '@inkfold/core/search/SearchDocument';
import type { SearchQuery } from '@inkfold/core/search/SearchIndex';
import type { SearchPerson } from '@inkfold/core/search/searchPeople';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';
import { getKindIcon } from './getKindIcon';
import { PersonList } from './PersonList';

export interface FilterOptions {
  circleId: string;
  kinds: SearchKind[];
  people: SearchPerson[];
  onChangeQuery(fields: Partial<SearchQuery>): void;
}

interface FilterChipProps {
  /** The label while the filter is not set. */
  title: string;
  value: string | null | undefined;
  onOpen(): void;
  onClear(): void;
}

function FilterChip({ title, value, onOpen, onClear }: FilterChipProps) {
  const { t } = useTranslation();
  if (!value) return <Chip label={title} trailingIcon="chevron-down" onPress={onOpen} />;
  return (
    <Chip
      label={value}
      spokenLabel={t('search.removeFilter', { name: value })}
      trailingIcon="close"
      isFilled
      onPress={onClear}
    />
  );
}

export function SearchFilters({
  circleId,
  kinds,
  people,
  query,
  onChangeQuery,
}: FilterOptions & { query: SearchQuery }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'kind' | 'person' | null>(null);
  const closeSheet = () => setSheet(null);

  function selectFilter(fields: Partial<SearchQuery>) {
    closeSheet();
    onChangeQuery(fields);
  }

  return (
    <Row gap="sm" isWrapping>
      <FilterChip
        title={t('search.kindFilter')}
        value={query.kind && t(`search.kinds.${query.kind}`)}
        onOpen={() => setSheet('kind')}
        onClear={() => onChangeQuery({ kind: null })}
      />
      <FilterChip
        title={t('search.personFilter')}
        value={query.person?.name}
        onOpen={() => setSheet('person')}
        onClear={() => onChangeQuery({ person: null })}
      />
      <Sheet isOpen={sheet === 'kind'} onClose={closeSheet} title={t('search.kindTitle')}>
        <View>
          {kinds.map((kind) => (
            <ListRow
              key={kind}
              icon={getKindIcon(kind)}
              title={t(`search.kinds.${kind}`)}
              onPress={() => selectFilter({ kind })}
            />
          ))}
        </View>
      </Sheet>
      <Sheet isOpen={sheet === 'person'} onClose={closeSheet} title={t('search.personTitle')}>
        <PersonList
          circleId={circleId}
          people={people}
          onSelect={(person) => selectFilter({ person })}
        />
      </Sheet>
    </Row>
  );
}
