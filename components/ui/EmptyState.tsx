import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { PaperIllustration } from './PaperIllustration';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="xl" style={styles.container}>
      <Column style={styles.illustration}>
        <PaperIllustration icon={icon} />
      </Column>
      <Column gap="sm">
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: SPACING.lg },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
});
