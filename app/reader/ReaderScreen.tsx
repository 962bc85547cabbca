import type { StaticScreenProps } from '@react-navigation/native';

export function ReaderScreen(_props: StaticScreenProps<{ circleId: string; issueId: string }>) {
  return null;
}
