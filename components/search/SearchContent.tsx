import type { Circle } from '@inkfold/core/documents/circle';
import type { SearchQuery } from '@inkfold/core/search/SearchIndex';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { SearchDocument } from '@inkfold/core/search/SearchDocument';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/layout';
import { useOpenResult } from '@/hooks/search/useOpenResult';
import { useSearchIndex } from '@/hooks/search/useSearchIndex';
import { useNow } from '@/hooks/ui/useNow';

import { AppText } from '../ui/AppText';
import { useContentStyle } from '../ui/Screen';
import { CardListSkeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { IndexStatus } from './IndexStatus';
import { NoResults } from './NoResults';
import { SearchFilters } from './SearchFilters';
import { SearchResultCard } from './SearchResultCard';
import { SearchSuggestions } from './SearchSuggestions';

interface SearchContentProps {
  circle: Circle;
  query: SearchQuery;
  onChangeQuery(fields: Partial<SearchQuery>): void;
}

/** Suggestions while the query is blank, and otherwise its filters and results. */
export function SearchContent({ circle, query, onChangeQuery }: SearchContentProps) {
  const { t } = useTranslation();
  const { paddingTop, paddingBottom, paddingLeft, paddingRight, ...frameStyle } = useContentStyle();
  const now = useNow();
  const openResult = useOpenResult(circle.id);
  const { state, retry } = useSearchIndex(circle);
  const isBlank = query.text.trim() === '' && !query.kind && !query.person;
  const results = useMemo(
    () => (isBlank ? undefined : state?.index.findDocuments(query)),
    [state, query, isBlank],
  );
  const options = useMemo(
    () => ({
      circleId: circle.id,
      kinds: state?.index.listKinds() ?? [],
      people: state?.index.listPeople() ?? [],
    }),
    [circle.id, state],
  );
  const list = useRef<FlashListRef<SearchDocument>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderEmptyList() {
    const isUpdating = state?.isUpdating ?? true;
    if (isBlank && (options.kinds.length > 0 || !isUpdating)) {
      return <SearchSuggestions {...options} onChangeQuery={onChangeQuery} />;
    }
    if (isUpdating) return <CardListSkeleton />;
    return <NoResults query={query} onChangeQuery={onChangeQuery} />;
  }

  const count = results?.documents.length ?? 0;
  const header = (
    <Column>
      <IndexStatus state={state} totalCount={circle.latestIssue?.number ?? 0} onRetry={retry} />
      {!isBlank && <SearchFilters {...options} query={query} onChangeQuery={onChangeQuery} />}
      {count > 0 && (
        <AppText variant="label" color="muted" aria-live="polite">
          {t(results?.isApproximate ? 'search.similarCount' : 'search.resultCount', { count })}
        </AppText>
      )}
      <View />
    </Column>
  );
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={[styles.fill, frameStyle]}>
      <FlashList
        ref={list}
        testID="search-results"
        data={results?.documents ?? []}
        keyExtractor={({ type, id }) => `${type}/${id}`}
        renderItem={({ item }) =>
          results ? (
            <View testID="search-result" style={styles.item}>
              <SearchResultCard
                circle={circle}
                document={item}
                results={results}
                now={now}
                onPress={openResult}
              />
            </View>
          ) : null
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop, paddingBottom, paddingLeft, paddingRight }}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, item: { paddingBottom: SPACING.md } });
