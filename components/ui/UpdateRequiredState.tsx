import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useToastAction } from '@/hooks/data/useAction';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces an issue that only a later version of the app can read. */
export function UpdateRequiredState() {
  const { t } = useTranslation();
  const { appStore } = useServices();
  const openListing = useToastAction(() => appStore.openListing());
  return (
    <EmptyState
      icon="cellphone-arrow-down"
      title={t('common.update.title')}
      message={t('common.update.message')}
    >
      <Button
        label={t('common.update.openStore')}
        icon="open-in-new"
        onPress={() => void openListing.run()}
      />
    </EmptyState>
  );
}
