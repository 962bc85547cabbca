import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { RADIUS, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/tones';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. */
export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { text, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText variant="caption" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
