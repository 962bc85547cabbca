import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';

interface LabelledProgressProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  hint: string;
}

/** The progress of a long task on the server, with its percentage. */
export function LabelledProgress({ progress, label, hint }: LabelledProgressProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="strong" color="muted">
          {t('common.percent', { percent: Math.round(progress * 100) })}
        </AppText>
      </Row>
      <ProgressBar progress={progress} label={label} />
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
