import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { COLORS, type ColorScheme } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const OPTIONS = [
  { appearance: 'system', left: 'light', right: 'dark' },
  { appearance: 'light', left: 'light', right: 'light' },
  { appearance: 'dark', left: 'dark', right: 'dark' },
] as const;
const LINE_OFFSETS = [34, 40, 46, 52];

/** The half of a miniature screen that starts at `x`. */
function ScreenHalf({ scheme, x }: { scheme: ColorScheme; x: number }) {
  const colors = COLORS[scheme];
  return (
    <>
      <Rect x={x} width={40} height={64} fill={colors.page} />
      <Rect x={x} width={40} height={14} fill={colors.header} />
      <Rect x={x + 6} y={22} width={28} height={6} rx={1} fill={colors.onPage} />
      {LINE_OFFSETS.map((y) => (
        <Rect key={y} x={x + 6} y={y} width={28} height={2} rx={1} fill={colors.inputBorder} />
      ))}
    </>
  );
}

export function AppearancePicker() {
  const { t } = useTranslation();
  const styles = useStyles();
  const deviceStore = useDeviceStore();
  const selectedAppearance = useDeviceState('appearance');
  return (
    <Row gap="sm" role="radiogroup" style={styles.options}>
      {OPTIONS.map(({ appearance, left, right }) => (
        <Touchable
          key={appearance}
          role="radio"
          label={t(`settings.appearance.${appearance}`)}
          aria-checked={appearance === selectedAppearance}
          onPress={() => deviceStore.setState({ appearance })}
          style={[styles.tile, appearance === selectedAppearance && styles.selected]}
        >
          <View aria-hidden style={styles.miniature}>
            <Svg width="100%" height="100%" viewBox="0 0 80 64">
              <ScreenHalf scheme={left} x={0} />
              <ScreenHalf scheme={right} x={40} />
              <Circle cx={71} cy={7} r={3} fill={COLORS.light.accent} />
            </Svg>
          </View>
          <AppText variant="caption" maxFontSizeMultiplier={1.3} isCentered>
            {t(`settings.appearance.${appearance}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  miniature: {
    width: 72,
    height: 58,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
