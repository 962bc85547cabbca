import * as Haptics from 'expo-haptics';
import { type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/IconName';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SHADOWS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIsTallWindow } from '@/hooks/ui/useIsTallWindow';

interface PuzzleKeyProps {
  label: string;
  /** Replaces the visible `label`. */
  icon?: IconName;
  isDimmed?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A key of the letter keyboard or the number pad. */
export function PuzzleKey({ label, icon, isDimmed, onPress, style }: PuzzleKeyProps) {
  const styles = useStyles();
  const height = useIsTallWindow() ? CONTROL_HEIGHT : MIN_TARGET_SIZE;

  function handlePress() {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <Touchable
      label={label}
      hitSlop={2}
      onPress={handlePress}
      style={[styles.key, isDimmed && styles.dimmed, { height }, style]}
    >
      {icon ? (
        <Icon name={icon} color="onPage" />
      ) : (
        <AppText
          variant="figure"
          color={isDimmed ? 'muted' : 'onPage'}
          allowFontScaling={false}
          testID="paper-key"
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.pageLine,
    backgroundColor: colors.pageCell,
    boxShadow: SHADOWS.card,
  },
  dimmed: { backgroundColor: colors.page },
}));
