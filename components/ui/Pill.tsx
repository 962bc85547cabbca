import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { TONES, type Tone } from './tones';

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
