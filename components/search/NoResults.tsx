import type { SearchQuery } from '@inkfold/core/search/SearchIndex';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoResultsProps {
  query: SearchQuery;
  onChangeQuery(fields: Partial<SearchQuery>): void;
}

export function NoResults({ query, onChangeQuery }: NoResultsProps) {
  const { t } = useTranslation();
  const hasFilter = Boolean(query.kind ?? query.person);
  return (
    <EmptyState
      icon="magnify"
      title={t('search.noResultsTitle')}
      message={t(hasFilter ? 'search.noResultsFiltered' : 'search.noResultsMessage')}
    >
      {hasFilter && (
        <Button
          variant="outline"
          label={t('search.removeFilters')}
          onPress={() => onChangeQuery({ kind: null, person: null })}
        />
      )}
    </EmptyState>
  );
}
