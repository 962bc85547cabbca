import type { Circle } from '@inkfold/core/documents/circle';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { listYearbookYears } from '@inkfold/core/yearbook/listYearbookYears';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { BenefitTable } from '@/components/plans/BenefitTable';
import { YearbookActions } from '@/components/plans/YearbookActions';
import { YearbookCover } from '@/components/plans/YearbookCover';
import { AppBar } from '@/components/ui/AppBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RowGroup, Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useNow } from '@/hooks/ui/useNow';

function Yearbook({ circle }: { circle: Circle }) {
  const { getDeviceLocale } = useServices();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { years, currentYear, defaultYear } = listYearbookYears(circle, now);
  const [year, setYear] = useState(defaultYear);
  const [isLargePrint, setIsLargePrint] = useState(false);
  const header = <AppBar title={t('plans.yearbook.title')} />;

  if (!getEntitlements(circle).hasExtras) {
    const plansButton = (
      <Button
        label={t('plans.yearbook.seePlans')}
        variant="accent"
        onPress={() => navigation.navigate('Plans', { circleId: circle.id })}
      />
    );
    return (
      <Screen header={header} footer={plansButton}>
        <YearbookCover circle={circle} year={year} />
        <Banner icon="lock-outline" message={t('plans.yearbook.planNote')} />
        <BenefitTable circle={circle} tier="plus" />
      </Screen>
    );
  }

  if (!circle.latestIssue) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t('plans.yearbook.emptyTitle')}
          message={t('plans.yearbook.emptyMessage')}
        />
      </Screen>
    );
  }

  const request = {
    circleId: circle.id,
    year,
    isLargePrint,
    paperSize: getDeviceLocale().paperSize,
  };
  return (
    <Screen
      header={header}
      footer={<YearbookActions key={JSON.stringify(request)} request={request} />}
    >
      <YearbookCover circle={circle} year={year} />
      <Section title={t('plans.yearbook.year')}>
        <Row gap="sm" role="radiogroup" isWrapping>
          {years.map((option) => (
            <Chip
              key={option}
              label={
                option === currentYear
                  ? t('plans.yearbook.yearSoFar', { year: option })
                  : String(option)
              }
              isSelected={option === year}
              onPress={() => setYear(option)}
            />
          ))}
        </Row>
      </Section>
      {circle.style !== 'largePrint' && (
        <RowGroup>
          <SwitchRow
            icon="format-size"
            title={t('common.styles.largePrint')}
            subtitle={t('plans.yearbook.largePrintHint')}
            value={isLargePrint}
            onChange={setIsLargePrint}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

export function YearbookScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  return (
    <CircleGate circleId={route.params.circleId} title={t('plans.yearbook.title')}>
      {({ circle }) => <Yearbook circle={circle} />}
    </CircleGate>
  );
}
