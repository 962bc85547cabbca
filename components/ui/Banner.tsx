import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { RADIUS, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/tones';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A note inside the content. */
export function Banner({
  message,
  tone = 'neutral',
  icon = 'information-outline',
  action,
}: BannerProps) {
  const { text, fill } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Column gap="xs" style={[styles.banner, { backgroundColor: useColors()[fill] }]}>
      <Row gap="sm">
        <Icon name={icon} size={20} color={text} />
        <AppText
          variant="small"
          color={text}
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? undefined : 'polite'}
        >
          {message}
        </AppText>
      </Row>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.control },
  action: { alignSelf: 'flex-end', marginVertical: -SPACING.xs },
});
