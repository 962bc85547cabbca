import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  trackColor?: ColorName;
}

export function ProgressBar({ progress, label, trackColor = 'tint' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
