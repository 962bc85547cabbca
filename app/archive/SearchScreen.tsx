import type { SearchQuery } from '@inkfold/core/search/SearchIndex';
import type { StaticScreenProps } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

import { SearchContent } from '@/components/search/SearchContent';
import { SearchHeader } from '@/components/search/SearchHeader';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useCircle } from '@/hooks/circles/useCircles';

export function SearchScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const ownCircle = useCircle(route.params.circleId);
  const [query, setQuery] = useState<SearchQuery>({ text: '' });
  // The field shows each keystroke first, and the results follow.
  const deferredQuery = useDeferredValue(query);
  const circle = ownCircle.data?.circle;
  const changeQuery = (fields: Partial<SearchQuery>) =>
    setQuery((current) => ({ ...current, ...fields }));
  return (
    <Screen
      header={<SearchHeader text={query.text} onChangeText={(text) => changeQuery({ text })} />}
      isScrollDisabled={circle !== undefined}
    >
      {circle ? (
        <SearchContent circle={circle} query={deferredQuery} onChangeQuery={changeQuery} />
      ) : (
        <LoadingState state={ownCircle} />
      )}
    </Screen>
  );
}
