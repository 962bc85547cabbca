import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { RADIUS, SPACING } from '@/constants/layout';
import { TONES, type Tone } from '@/constants/tones';
import { useColors } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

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

/** Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />;
}

/** Renders nothing while online. With `blocksChanges`, it says that the screen's changes need a connection. */
export function OfflineBanner({ blocksChanges = false }: { blocksChanges?: boolean }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  const message = t(blocksChanges ? 'circleSettings.offline' : 'common.offlineNote');
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
