import { View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

/** Children one below the other. */
export function Column({ gap = 'md', style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, style]} />;
}

/** Children side by side, vertically centred. */
export function Row({
  gap = 'md',
  isWrapping,
  style,
  ...viewProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: SPACING[gap] },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
