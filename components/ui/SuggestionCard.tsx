import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Stack';

interface SuggestionCardProps {
  picture: ReactNode;
  title: string;
  message: string;
  acceptLabel: string;
  /** Replaces "Not now" if the offer never returns. */
  dismissLabel?: string;
  onAccept(): void;
  onDismiss(): void;
}

/** An offer that the user can accept or dismiss. */
export function SuggestionCard(props: SuggestionCardProps) {
  const { picture, title, message, acceptLabel, dismissLabel, onAccept, onDismiss } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        {picture}
        <Column gap="xs" style={styles.text}>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          <AppText variant="small" color="muted">
            {message}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          label={dismissLabel ?? t('device.notNow')}
          variant="plain"
          isCompact
          style={styles.action}
          onPress={onDismiss}
        />
        <Button label={acceptLabel} isCompact style={styles.action} onPress={onAccept} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 }, action: { flexGrow: 1 } });
