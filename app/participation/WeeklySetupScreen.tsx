import type { StaticScreenProps } from '@react-navigation/native';

export function WeeklySetupScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
