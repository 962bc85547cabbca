import type { StaticScreenProps } from '@react-navigation/native';

export function EditionSetupScreen(_props: StaticScreenProps<{ circleId?: string }>) {
  return null;
}
