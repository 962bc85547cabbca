import { useNavigation } from '@react-navigation/native';

import { useSelectedCircle } from '../circles/useCircles';

/** Returns the action of the tab bar's Write button. The Newsroom explains why there is nowhere to write. */
export function useStartPost(): () => void {
  const navigation = useNavigation();
  const circle = useSelectedCircle().data?.circle;
  return () => {
    if (circle?.openIssue) navigation.navigate('WritePost', { circleId: circle.id });
    else navigation.navigate('Tabs', { screen: 'Newsroom' });
  };
}
