import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { PaperIllustration } from '@/components/ui/PaperIllustration';
import { Column, Row } from '@/components/ui/Stack';
import { useColors } from '@/context/ThemeContext';

interface DraftProgressProps {
  hasFailed: boolean;
  onRetry(): void;
  onCancel(): void;
}

export function DraftProgress({ hasFailed, onRetry, onCancel }: DraftProgressProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (hasFailed) {
    return (
      <Column>
        <Banner tone="danger" icon="alert-circle-outline" message={t('device.drafting.failed')} />
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <Button label={t('device.drafting.keepNotes')} variant="plain" onPress={onCancel} />
      </Column>
    );
  }
  return (
    <Column style={styles.progress}>
      <PaperIllustration icon="creation-outline" />
      <Row gap="sm">
        <ActivityIndicator color={colors.primary} />
        <AppText variant="strong" aria-live="polite">
          {t('device.drafting.writing')}
        </AppText>
      </Row>
      <Hint icon="lock-outline" text={t('device.drafting.onDevice')} isCentered />
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center' } });
