import type { StaticScreenProps } from '@react-navigation/native';

export function YearbookScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
