import { resolveReportContract, type ReportedItem } from '@inkfold/core/contracts/removal';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { AppText } from '../ui/AppText';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { ReportedItemPreview } from './ReportedItemPreview';

function DecisionButtons({ item, onResolved }: { item: ReportedItem; onResolved(): void }) {
  const { t } = useTranslation();
  const { backend } = useServices();

  async function resolveReport(status: 'kept' | 'removed') {
    const prefix = `circleSettings.reports.decisions.${status}` as const;
    const isConfirmed = await requestConfirmation({
      title: t(`${prefix}.title`),
      message: t(`${prefix}.message`),
      confirmLabel: t(`${prefix}.confirm`),
      isDestructive: status === 'removed',
    });
    if (!isConfirmed) return;
    const { circleId, reportId } = item;
    await backend.call(resolveReportContract, { circleId, reportId, status });
    onResolved();
    showToast(t(`${prefix}.done`));
  }

  const keepAction = useAction(() => resolveReport('kept'));
  const removal = useAction(() => resolveReport('removed'));
  return (
    <Column gap="sm">
      <ErrorBanner error={keepAction.error ?? removal.error} />
      {item.status === 'open' && (
        <Button
          label={t('circleSettings.reports.decisions.kept.action')}
          icon="check"
          variant="outline"
          isLoading={keepAction.isPending}
          isDisabled={removal.isPending}
          onPress={keepAction.run}
        />
      )}
      <Button
        label={t('circleSettings.reports.decisions.removed.action')}
        icon="trash-can-outline"
        variant="danger"
        isLoading={removal.isPending}
        isDisabled={keepAction.isPending}
        onPress={removal.run}
      />
    </Column>
  );
}

interface ReportSheetProps {
  item: ReportedItem;
  isOpen: boolean;
  onClose(): void;
}

export function ReportSheet({ item, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { reasons } = item;
  const title = t(`circleSettings.reports.targetTypes.${item.targetType}`);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <ReportedItemPreview report={item} />
      <Section title={t('circleSettings.reports.reasons')}>
        {reasons.map((reason) => (
          <AppText key={reason}>{reason}</AppText>
        ))}
        {reasons.length === 0 && <AppText>{t('circleSettings.reports.noReason')}</AppText>}
      </Section>
      {item.status !== 'removed' && (
        <DecisionButtons key={item.reportId} item={item} onResolved={onClose} />
      )}
    </Sheet>
  );
}
