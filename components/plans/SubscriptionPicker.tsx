import { ENTITLEMENTS } from '@inkfold/core/plans/entitlements';
import { PRODUCTS, type Product } from '@inkfold/core/plans/products';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { Loadable } from '@/hooks/data/Loadable';
import type { StoreProduct } from '@/services/Billing';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const SUBSCRIPTIONS = {
  plus: { month: 'plusMonthly', year: 'plusYearly' },
  club: { month: 'clubMonthly', year: 'clubYearly' },
} as const;
const TIERS = ['plus', 'club'] as const;
const PERIODS = ['month', 'year'] as const;
const MONTHS_PER_YEAR = 12;

interface SubscriptionPickerProps {
  value: Product;
  /** The product that the user has for this circle. */
  currentProduct: Product | undefined;
  products: Loadable<StoreProduct[]>;
  onChange(product: Product): void;
}

interface TierOptionProps extends SubscriptionPickerProps {
  tier: (typeof TIERS)[number];
  period: (typeof PERIODS)[number];
}

/** Rounds down, so that the saving is never overstated. */
function getSavingPercent(monthly?: StoreProduct, yearly?: StoreProduct): number {
  if (!monthly?.price || !yearly?.price) return 0;
  return Math.floor(100 * (1 - yearly.price / (MONTHS_PER_YEAR * monthly.price)));
}

function TierOption({ tier, period, value, currentProduct, products, onChange }: TierOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const findItem = (id: Product) => products.data?.find((item) => item.product === id);
  const product = SUBSCRIPTIONS[tier][period];
  const item = findItem(product);
  const percent =
    period === 'year' ? getSavingPercent(findItem(SUBSCRIPTIONS[tier].month), item) : 0;
  const isSelected = product === value;
  const name = t(`plans.tiers.${tier}`);
  const audience = t(`plans.audience.${tier}`, { limit: ENTITLEMENTS[tier].memberLimit });
  const periodText = t(`plans.perPeriod.${period}`);
  const priceText = item && `${item.displayPrice} ${periodText}`;

  return (
    <Touchable
      role="radio"
      label={[name, priceText, audience].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onChange(product)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'muted'}
      />
      <Column gap="xs" style={styles.texts}>
        <Row gap="sm" isWrapping style={styles.titleRow}>
          <AppText variant="heading">{name}</AppText>
          {item && (
            <AppText variant="small" color="muted">
              <AppText variant="figure">{item.displayPrice}</AppText> {periodText}
            </AppText>
          )}
          {!products.data && !products.error && <Skeleton width={104} height={20} />}
        </Row>
        <AppText variant="small" color="muted">
          {audience}
        </AppText>
        {product === currentProduct ? (
          <Pill label={t('plans.yourPlan')} icon="check" />
        ) : (
          percent > 0 && <Pill label={t('plans.saving', { percent })} tone="success" />
        )}
      </Column>
    </Touchable>
  );
}

export function SubscriptionPicker(props: SubscriptionPickerProps) {
  const { t } = useTranslation();
  const { value, currentProduct, onChange } = props;
  const selectedTier = PRODUCTS[value].tier === 'club' ? 'club' : 'plus';
  const selectedPeriod = PRODUCTS[value].period ?? 'month';
  return (
    <Section title={t(currentProduct ? 'plans.change' : 'plans.choose')}>
      <Row gap="sm" role="radiogroup" isWrapping>
        {PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`plans.periods.${period}`)}
            isSelected={period === selectedPeriod}
            onPress={() => onChange(SUBSCRIPTIONS[selectedTier][period])}
          />
        ))}
      </Row>
      <Column gap="sm" role="radiogroup">
        {TIERS.map((tier) => (
          <TierOption key={tier} {...props} tier={tier} period={selectedPeriod} />
        ))}
      </Column>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  texts: { flex: 1 },
  titleRow: { justifyContent: 'space-between' },
}));
