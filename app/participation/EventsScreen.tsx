import type { StaticScreenProps } from '@react-navigation/native';

export function EventsScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
