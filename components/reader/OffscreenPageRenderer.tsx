import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Page } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';
import type { PageCapture } from '@/state/reader/PageCapture';

import { PageCanvas } from '../newspaper/PageCanvas';

interface CaptureRequest {
  id: number;
  page: Page;
  palette: Palette;
  photoSize: RenditionSize | undefined;
  onReady(view: View): void;
}

function CapturedPage({ request, loadPhoto }: { request: CaptureRequest; loadPhoto: PhotoLoader }) {
  const { page, palette, photoSize, onReady } = request;
  const view = useRef<View>(null);
  const [settledIndexes, setSettledIndexes] = useState<number[]>([]);
  const isReady = page.elements.every(
    (element, index) => element.kind !== 'photo' || settledIndexes.includes(index),
  );

  useEffect(() => {
    if (!isReady) return;
    // The native views are mounted by the next frame.
    const frameId = requestAnimationFrame(() => view.current && onReady(view.current));
    return () => cancelAnimationFrame(frameId);
  }, [isReady, onReady]);

  return (
    <View
      ref={view}
      collapsable={false}
      style={[styles.page, { width: page.width, height: page.height }]}
    >
      <PageCanvas
        page={page}
        palette={palette}
        loadPhoto={loadPhoto}
        photoSize={photoSize}
        onPhotoSettled={(index) => setSettledIndexes((indexes) => [...indexes, index])}
      />
    </View>
  );
}

/** Mounts the page that is being captured. Render it behind an opaque view: iOS captures only views that are in the window. */
export function OffscreenPageRenderer({
  ref,
  loadPhoto,
}: {
  ref: Ref<PageCapture>;
  loadPhoto: PhotoLoader;
}) {
  const { viewCapture } = useServices();
  const [request, setRequest] = useState<CaptureRequest | null>(null);
  const requestCount = useRef(0);

  useImperativeHandle(ref, () => ({
    async capturePage(page, palette, photoSize) {
      const id = ++requestCount.current;
      const view = await new Promise<View>((onReady) =>
        setRequest({ id, page, palette, photoSize, onReady }),
      );
      try {
        return await viewCapture.captureView(view);
      } finally {
        setRequest((current) => (current?.id === id ? null : current));
      }
    },
  }));

  return request && <CapturedPage key={request.id} request={request} loadPhoto={loadPhoto} />;
}

const styles = StyleSheet.create({ page: { position: 'absolute', left: 0, top: 0 } });
