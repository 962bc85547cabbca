import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/ui/useFormatter';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyArchive({ circle: { openIssue } }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const message = openIssue
    ? t('archive.emptyMessageWithDate', {
        date: formatInstantDate(openIssue.publishAt),
      })
    : t('archive.emptyMessage');
  return (
    <EmptyState icon="archive-outline" title={t('archive.emptyTitle')} message={message}>
      <Button
        label={t('archive.openNewsroom')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Newsroom' })}
      />
      <Button
        label={t('auth.sample')}
        variant="outline"
        onPress={() => navigation.navigate('SampleIssue')}
      />
    </EmptyState>
  );
}
