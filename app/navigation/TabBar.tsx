import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/IconName';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';
import { useStartPost } from '@/hooks/drafts/useStartPost';

const BAR_HEIGHT = 64;
const BUTTON_SIZE = 56;
const BUTTON_RISE = 22;
const NOTCH_HALF_WIDTH = 54;
const NOTCH_DEPTH = 40;

const TAB_ICONS = {
  Circles: ['account-group-outline', 'account-group'],
  Newsroom: ['newspaper-variant-outline', 'newspaper-variant'],
  Archive: ['archive-outline', 'archive'],
  Settings: ['cog-outline', 'cog'],
} satisfies Record<string, [IconName, IconName]>;

function getOutlinePath(width: number, height: number): string {
  const notch = `c 26 0 14 ${NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${NOTCH_DEPTH} s 28 ${-NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${-NOTCH_DEPTH}`;
  return `M -1 0.5 H ${width / 2 - NOTCH_HALF_WIDTH} ${notch} H ${width + 1} V ${height + 1} H -1 Z`;
}

function TabLabel({ text, isSelected }: { text: string; isSelected?: boolean }) {
  return (
    <AppText
      variant="caption"
      color={isSelected ? 'primary' : 'muted'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}

/** Four tabs around a notch that holds the Write button. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const startPost = useStartPost();
  const height = BAR_HEIGHT + insets.bottom;

  function renderTab(name: keyof typeof TAB_ICONS) {
    const isSelected = state.routes[state.index]?.name === name;
    const label = t(`common.tabs.${name}`);
    return (
      <Touchable
        label={label}
        role="tab"
        aria-selected={isSelected}
        onPressIn={() => Haptics.selectionAsync()}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name][isSelected ? 1 : 0]} color={isSelected ? 'primary' : 'muted'} />
        <TabLabel text={label} isSelected={isSelected} />
      </Touchable>
    );
  }

  // The container includes the raised button, because Android ignores touches outside a parent.
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={[styles.background, { height }]}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path d={getOutlinePath(width, height)} fill={colors.card} stroke={colors.border} />
        </Svg>
      </View>
      <View role="tablist" style={styles.tabs}>
        {renderTab('Circles')}
        {renderTab('Newsroom')}
        <Touchable
          label={t('common.tabs.write')}
          onPressIn={() => Haptics.impactAsync()}
          onPress={startPost}
          style={[styles.tab, styles.writeTab]}
        >
          <View style={styles.writeButton}>
            <Icon name="fountain-pen-tip" size={28} color="onAccent" />
          </View>
          <TabLabel text={t('common.tabs.write')} />
        </Touchable>
        {renderTab('Archive')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginTop: -BUTTON_RISE, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  tab: { flex: 1, height: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  writeTab: {
    height: BAR_HEIGHT + BUTTON_RISE,
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
  writeButton: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.paper,
  },
}));
