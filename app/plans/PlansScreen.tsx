import type { StaticScreenProps } from '@react-navigation/native';

export function PlansScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
