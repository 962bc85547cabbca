import type { StaticScreenProps } from '@react-navigation/native';

export function ReportsScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
