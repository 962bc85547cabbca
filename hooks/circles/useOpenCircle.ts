import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/context/SessionContext';

/** Returns a function that selects a circle and shows its Newsroom, or a published special edition itself. */
export function useOpenCircle(): (circle: Circle) => void {
  const navigation = useNavigation();
  const { selection } = useSession();
  return ({ id: circleId, isSpecialEdition, latestIssue }) => {
    const edition = isSpecialEdition ? latestIssue : null;
    selection.setState({ circleId });
    navigation.navigate('Tabs', { screen: edition ? 'Circles' : 'Newsroom' }, { pop: true });
    if (edition) navigation.navigate('Reader', { circleId, issueId: edition.id });
  };
}
