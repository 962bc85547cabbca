import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { CONTROL_HEIGHT } from '@/constants/layout';

type LoadingScreenProps = Pick<ComponentProps<typeof LoadingState>, 'state'> & {
  children?: ReactNode;
};

/** The loading or error state of the whole app, outside the navigator. */
export function LoadingScreen({ state, children }: LoadingScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: insets.top + CONTROL_HEIGHT }} />}>
      <LoadingState state={state} />
      {children}
    </Screen>
  );
}
