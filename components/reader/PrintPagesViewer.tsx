import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useLazyLayout } from '@/hooks/reader/useLazyLayout';
import { usePageCounter } from '@/hooks/reader/useScreenLayout';
import type { Paper } from '@/state/reader/Paper';

import { PageView } from '../newspaper/PageView';
import { ScaledPage } from '../newspaper/ScaledPage';
import { ZoomViewer } from './ZoomViewer';

/** The pages as they come out of the printer. */
export function PrintPagesViewer({ paper, onClose }: { paper: Paper; onClose(): void }) {
  const { getDeviceLocale } = useServices();
  const { content, hasExpiredPhotos, loadPhoto } = paper;
  const getPageCounter = usePageCounter();
  const palette = useMemo(
    () => getPalette(content.style, 'print', content.accentColor),
    [content.style, content.accentColor],
  );
  const options = useMemo(
    () =>
      ({
        geometry: { medium: 'print', paperSize: getDeviceLocale().paperSize },
        hasExpiredPhotos,
      }) as const,
    [getDeviceLocale, hasExpiredPhotos],
  );
  const layout = useLazyLayout(content, options);
  return (
    <ZoomViewer
      items={layout?.pages ?? []}
      getTitle={(index) => getPageCounter(layout, index)}
      onClose={onClose}
      renderItem={(page, scale) => (
        <ScaledPage page={page} scale={scale}>
          <PageView page={page} palette={palette} loadPhoto={loadPhoto} />
        </ScaledPage>
      )}
    />
  );
}
