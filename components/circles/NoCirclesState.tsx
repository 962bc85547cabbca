import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** What each tab shows to a user without a circle. */
export function NoCirclesState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-group"
      title={t('circles.emptyTitle')}
      message={t('circles.emptyMessage')}
    >
      <Button label={t('circles.create')} onPress={() => navigation.navigate('CreateCircle')} />
      <Button
        label={t('circles.join')}
        variant="outline"
        onPress={() => navigation.navigate('Join', {})}
      />
      <Button
        label={t('circles.createEdition')}
        icon="gift-outline"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('EditionSetup', {})}
      />
      <Button
        label={t('auth.sample')}
        icon="book-open-page-variant-outline"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('SampleIssue')}
      />
    </EmptyState>
  );
}
