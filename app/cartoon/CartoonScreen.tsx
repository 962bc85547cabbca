import type { StaticScreenProps } from '@react-navigation/native';

export function CartoonScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
