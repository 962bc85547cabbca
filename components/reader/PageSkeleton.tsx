import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';

/** A front page that is loading: masthead, headline, photo and two columns. */
export function PageSkeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <Skeleton width="60%" height={44} />
      <Skeleton height={4} />
      <Skeleton height={56} />
      <Skeleton height="36%" />
      <Row style={styles.columns}>
        <Skeleton width="48%" height="100%" />
        <Skeleton width="48%" height="100%" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', padding: SPACING.lg },
  columns: { flex: 1, width: '100%', justifyContent: 'space-between' },
});
