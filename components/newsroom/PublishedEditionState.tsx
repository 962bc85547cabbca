import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/ui/useFormatter';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function PublishedEditionState({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const issue = circle.latestIssue;
  if (!issue) return null;
  return (
    <EmptyState
      icon="gift-open-outline"
      title={t('newsroom.published.title')}
      message={t('newsroom.published.message', { date: formatInstantDate(issue.publishAt) })}
    >
      <Button
        label={t('newsroom.published.action')}
        onPress={() => navigation.navigate('Reader', { circleId: circle.id, issueId: issue.id })}
      />
    </EmptyState>
  );
}
