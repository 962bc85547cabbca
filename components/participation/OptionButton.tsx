import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/IconName';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/tones';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

interface OptionButtonProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Replaces the appearance that `isSelected` gives. */
  mark?: { tone: Tone; icon: IconName };
}

const SELECTED_MARK = { tone: 'neutral', icon: 'check-circle' } as const;

/** One option of a poll, a quiz question or a report. */
export function OptionButton({
  label,
  isSelected,
  onPress,
  mark = isSelected ? SELECTED_MARK : undefined,
}: OptionButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = mark && TONES[mark.tone];
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        tone && { borderColor: colors[tone.text], backgroundColor: colors[tone.fill] },
      ]}
    >
      <Icon name={mark?.icon ?? 'circle-outline'} size={22} color={tone?.text ?? 'muted'} />
      <AppText variant={tone ? 'strong' : 'body'} color={tone?.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
