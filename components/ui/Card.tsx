import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

export function TouchableCard({
  style,
  ...touchableProps
}: CardProps & { label: string; onPress(): void }) {
  return <Touchable {...touchableProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
