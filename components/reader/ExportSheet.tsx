import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import type { Delivery } from '@/hooks/issues/usePdfDelivery';
import { usePaperExport, type ExportState } from '@/hooks/reader/usePaperExport';
import type { PageCapture } from '@/state/reader/PageCapture';
import type { Paper } from '@/state/reader/Paper';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

interface ExportSheetProps {
  isOpen: boolean;
  delivery: Delivery;
  paper: Paper;
  stage: RefObject<PageCapture | null>;
  onShowPrintPages(): void;
  onClose(): void;
}

function ExportProgress({ state, onCancel }: { state: ExportState; onCancel(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (state.status === 'missingPhotos') {
    const count = state.photoCount;
    return (
      <Column>
        <Banner
          tone="warning"
          icon="image-off-outline"
          message={t('reader.export.missingPhotos', { count })}
        />
        <Button
          label={t('reader.export.continueWithoutPhotos', { count })}
          onPress={state.continueExport}
        />
        <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
      </Column>
    );
  }
  const isCapturing = state.status === 'capturing';
  const message = isCapturing
    ? t('reader.export.capturing', { number: state.pageNumber, total: state.pageCount })
    : t('reader.export.preparing');
  return (
    <Column gap="lg">
      <AppText color="muted" aria-live="polite" isCentered>
        {message}
      </AppText>
      {isCapturing ? (
        <ProgressBar progress={state.pageNumber / state.pageCount} label={message} />
      ) : (
        <ActivityIndicator color={colors.primary} />
      )}
      <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
    </Column>
  );
}

export function ExportSheet({
  isOpen,
  delivery,
  paper,
  stage,
  onShowPrintPages,
  onClose,
}: ExportSheetProps) {
  const { getDeviceLocale } = useServices();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, exportPaper, resetExport } = usePaperExport(paper, stage);

  function handleClose() {
    resetExport();
    onClose();
  }

  async function handleExport(isLargePrint: boolean) {
    if (await exportPaper(delivery, isLargePrint)) handleClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={handleClose} title={t(`reader.export.${delivery}.title`)}>
      {state.status === 'idle' ? (
        <Column gap="sm">
          <ErrorBanner error={state.error} />
          {!isOnline && paper.requestPdf && (
            <Banner tone="warning" icon="cloud-off-outline" message={t('reader.export.offline')} />
          )}
          <View>
            <ListRow
              icon={delivery === 'print' ? 'printer-outline' : 'export-variant'}
              title={t(`reader.export.${delivery}.standard`)}
              subtitle={t(`reader.export.paperSizes.${getDeviceLocale().paperSize}`)}
              onPress={() => void handleExport(false)}
            />
            {paper.content.style !== 'largePrint' && (
              <ListRow
                icon="glasses"
                title={t(`reader.export.${delivery}.largePrint`)}
                subtitle={t('reader.export.largePrintHint')}
                onPress={() => void handleExport(true)}
              />
            )}
            <ListRow
              icon="file-eye-outline"
              title={t('reader.printPages')}
              onPress={onShowPrintPages}
            />
          </View>
        </Column>
      ) : (
        <ExportProgress state={state} onCancel={resetExport} />
      )}
    </Sheet>
  );
}
