import type { StaticScreenProps } from '@react-navigation/native';

export function WritePostScreen(_props: StaticScreenProps<{ circleId: string; postId?: string }>) {
  return null;
}
