import type { SearchQuery } from '@inkfold/core/search/SearchIndex';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { SearchContent } from '@/components/search/SearchContent';
import { SearchHeader } from '@/components/search/SearchHeader';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useCircle } from '@/hooks/circles/useCircles';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';

/** Lets the field show a keystroke before the query runs. */
const QUERY_DELAY_MS = 60;

export function SearchScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const ownCircle = useCircle(route.params.circleId);
  const [query, setQuery] = useState<SearchQuery>({ text: '' });
  // Not `useDeferredValue`: FlashList mutates its layout while rendering, which an interrupted render corrupts.
  const debouncedQuery = useDebouncedValue(query, QUERY_DELAY_MS);
  const circle = ownCircle.data?.circle;
  const changeQuery = (fields: Partial<SearchQuery>) =>
    setQuery((current) => ({ ...current, ...fields }));
  return (
    <Screen
      header={<SearchHeader text={query.text} onChangeText={(text) => changeQuery({ text })} />}
      isScrollDisabled={circle !== undefined}
    >
      {circle ? (
        <SearchContent circle={circle} query={debouncedQuery} onChangeQuery={changeQuery} />
      ) : (
        <LoadingState state={ownCircle} />
      )}
    </Screen>
  );
}
