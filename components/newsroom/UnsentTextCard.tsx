import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCopyText } from '@/hooks/ui/useCopyText';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

interface UnsentTextCardProps {
  tone?: 'danger' | 'warning';
  title: string;
  reason: string;
  text: string;
  /** Further buttons. */
  children: ReactNode;
}

/** Text that could not be sent, with the reason and a way to copy it. */
export function UnsentTextCard({
  tone = 'danger',
  title,
  reason,
  text,
  children,
}: UnsentTextCardProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Card>
      <Pill tone={tone} icon="alert-circle-outline" label={title} />
      <AppText variant="small" color="muted">
        {reason}
      </AppText>
      {text !== '' && (
        <AppText variant="quote" numberOfLines={8} selectable>
          {text}
        </AppText>
      )}
      <Row gap="xs" isWrapping style={styles.actions}>
        {text !== '' && (
          <Button
            label={t('newsroom.copy')}
            variant="plain"
            isCompact
            onPress={() => void copyText(text)}
          />
        )}
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', margin: -8 } });
