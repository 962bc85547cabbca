import type { StaticScreenProps } from '@react-navigation/native';

export function MembersScreen(_props: StaticScreenProps<{ circleId: string }>) {
  return null;
}
