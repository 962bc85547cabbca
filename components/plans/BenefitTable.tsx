import type { Circle } from '@inkfold/core/documents/circle';
import {
  getEmailReaderLimit,
  getEntitlements,
  isStyleAllowed,
} from '@inkfold/core/plans/entitlements';
import type { ProductDefinition } from '@inkfold/core/plans/products';
import { paperStyleIdSchema } from '@inkfold/core/primitives';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RowGroup, Section } from '../ui/Section';
import { Row } from '../ui/Stack';

const EXTRAS = ['myPaper', 'yearbook', 'cartoon'] as const;
const MAX_CELL_FONT_SCALE = 1.3;

type BenefitName =
  'members' | 'guests' | 'emailReaders' | 'photos' | 'styles' | (typeof EXTRAS)[number];

/** A figure, or whether a feature is included. */
type BenefitValue = string | boolean;

/** A published edition takes no more guests and keeps its style. */
function listBenefitNames({ isSpecialEdition, openIssue }: Circle): BenefitName[] {
  if (!isSpecialEdition) return ['members', 'emailReaders', 'photos', 'styles', ...EXTRAS];
  return openIssue ? ['guests', 'photos', 'styles'] : ['photos'];
}

function getValue(t: TFunction, circle: Circle, name: BenefitName): BenefitValue {
  const { memberLimit, photoRetentionDays, hasAllStyles, hasExtras } = getEntitlements(circle);
  if (name === 'members' || name === 'guests') return String(memberLimit);
  if (name === 'emailReaders') return String(getEmailReaderLimit(circle));
  if (name === 'photos') {
    return photoRetentionDays === null
      ? t('plans.benefits.permanent')
      : t('plans.benefits.days', { dayCount: photoRetentionDays });
  }
  if (name !== 'styles') return hasExtras;
  const styleCount = paperStyleIdSchema.options.filter((id) => isStyleAllowed(circle, id)).length;
  return hasAllStyles ? t('plans.benefits.allStyles', { styleCount }) : String(styleCount);
}

function Cell({ value, isPaid }: { value: BenefitValue; isPaid?: boolean }) {
  return (
    <View style={styles.cell}>
      {typeof value === 'string' ? (
        <AppText
          variant={isPaid ? 'label' : 'small'}
          color={isPaid ? 'primary' : 'muted'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          isCentered
        >
          {value}
        </AppText>
      ) : (
        <Icon
          name={value ? 'check-circle' : 'minus'}
          size={20}
          color={value ? 'success' : 'muted'}
        />
      )}
    </View>
  );
}

/** Compares the free plan with `tier`, for a circle of this kind. */
export function BenefitTable({
  circle,
  tier,
}: {
  circle: Circle;
  tier: ProductDefinition['tier'];
}) {
  const { t } = useTranslation();
  const [freeName, paidName] = [t('plans.tiers.free'), t(`plans.tiers.${tier}`)];

  function describeValue(value: BenefitValue): string {
    if (typeof value === 'string') return value;
    return t(value ? 'plans.benefits.included' : 'plans.benefits.excluded');
  }

  return (
    <Section title={t('plans.benefits.title')}>
      <RowGroup>
        <Row gap="xs" aria-hidden style={styles.row}>
          <View style={styles.name} />
          <Cell value={freeName} />
          <Cell value={paidName} isPaid />
        </Row>
        {listBenefitNames(circle).map((name) => {
          const title = t(`plans.benefits.${name}`);
          const freeValue = getValue(t, { ...circle, planTier: 'free' }, name);
          const paidValue = getValue(t, { ...circle, planTier: tier }, name);
          return (
            <Row
              key={name}
              gap="xs"
              accessible
              aria-label={`${title}. ${freeName}: ${describeValue(freeValue)}. ${paidName}: ${describeValue(paidValue)}.`}
              style={styles.row}
            >
              <AppText variant="small" style={styles.name}>
                {title}
              </AppText>
              <Cell value={freeValue} />
              <Cell value={paidValue} isPaid />
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
  name: { flex: 1 },
  cell: { width: '27%', alignItems: 'center' },
});
