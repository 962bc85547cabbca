import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces a circle's content once the user's membership has ended. A retry cannot succeed. */
export function NotMemberState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('circleSettings.noAccess')}
      message={t('errors.notMember')}
    >
      <Button
        label={t('dataExport.account.title')}
        variant="outline"
        onPress={() => navigation.navigate('DataExport', {})}
      />
    </EmptyState>
  );
}
