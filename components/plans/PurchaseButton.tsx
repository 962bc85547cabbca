import { PRODUCTS, type Product } from '@inkfold/core/plans/products';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '@/hooks/data/Loadable';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import type { StoreProduct } from '@/services/Billing';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface PurchaseButtonProps {
  product: Product;
  products: Loadable<StoreProduct[]>;
  isPlanChange: boolean;
  isPending: boolean;
  onPress(): void;
}

/** The button with the store's price, or the reason why there is no price. */
export function PurchaseButton({
  product,
  products,
  isPlanChange,
  isPending,
  onPress,
}: PurchaseButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const price = products.data?.find((item) => item.product === product)?.displayPrice;
  const { period } = PRODUCTS[product];

  function getLabel(): string {
    if (!price) return t('common.loading');
    if (!period) return t('plans.buyOnce', { price });
    const values = { price, period: t(`plans.perPeriod.${period}`) };
    return t(isPlanChange ? 'plans.switchPlan' : 'plans.subscribe', values);
  }

  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('plans.notices.offline')} />;
  }
  if (products.error || (products.data && !price)) {
    return (
      <Banner
        tone="warning"
        icon="store-alert-outline"
        message={products.error ? getErrorMessage(products.error) : t('plans.notices.notSold')}
        action={{ label: t('common.retry'), onPress: products.retry }}
      />
    );
  }
  return (
    <>
      <Button
        label={getLabel()}
        variant="accent"
        isLoading={isPending || !price}
        onPress={onPress}
      />
      {period && (
        <AppText variant="small" color="muted" maxFontSizeMultiplier={1.3} isCentered>
          {t('plans.renewalHint')}
        </AppText>
      )}
    </>
  );
}
