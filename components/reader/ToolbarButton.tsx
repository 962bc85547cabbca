import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { RADIUS, SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  spokenLabel?: string;
  onPress(): void;
}

export function ToolbarButton({ icon, label, spokenLabel = label, onPress }: ToolbarButtonProps) {
  return (
    <Touchable label={spokenLabel} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={26} color="onPage" />
      <AppText
        variant="caption"
        color="onPage"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
    borderRadius: RADIUS.control,
  },
});
