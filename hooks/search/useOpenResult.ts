import type { SearchDocument } from '@inkfold/core/search/SearchDocument';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { logCacheFailure } from '@/state/issues/IssueCache';

import { useAction } from '../data/useAction';

/** Returns a function that opens the reader on a result's page. */
export function useOpenResult(circleId: string): (document: SearchDocument) => void {
  const navigation = useNavigation();
  const { search } = useSession();
  const open = useAction(async ({ type, id, issue }: SearchDocument) => {
    Keyboard.dismiss();
    await search.storeForReader(circleId, issue).catch(logCacheFailure);
    navigation.navigate('Reader', { circleId, issueId: issue.id, item: { type, id } });
  });
  return (document) => void open.run(document);
}
