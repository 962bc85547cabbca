import type { StaticScreenProps } from '@react-navigation/native';

export function CircleSettingsScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
