import type { PrintOptions } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import { getErrorCode, isConnectionError } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import type { Page } from '@inkfold/core/typesetting/Page';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { scalePrintPage } from '@inkfold/core/typesetting/scalePrintPage';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { createImagePdf } from '@/state/reader/createImagePdf';
import { omitMissingPhotos } from '@/state/reader/omitMissingPhotos';
import type { PageCapture } from '@/state/reader/PageCapture';
import type { Paper } from '@/state/reader/Paper';
import { startLayout } from '@/state/reader/startLayout';

import { usePdfDelivery, type Delivery } from '../issues/usePdfDelivery';

export type ExportState =
  | { status: 'idle'; error?: unknown }
  | { status: 'preparing' }
  | { status: 'missingPhotos'; photoCount: number; continueExport(): void }
  | { status: 'capturing'; pageNumber: number; pageCount: number };

function layoutInSlices(content: IssueContent, options: LayoutOptions): Promise<Page[]> {
  return new Promise((resolve, onError) => {
    startLayout(content, options, {
      onProgress: ({ pages, isComplete }) => isComplete && resolve(pages),
      onError,
    });
  });
}

/** Shares or prints the server's PDF. Where the server cannot be reached, it captures the print pages on the phone. */
export function usePaperExport(paper: Paper, stage: RefObject<PageCapture | null>) {
  const { fileSharing, getDeviceLocale } = useServices();
  const { deliverLocalPdf } = usePdfDelivery();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  /** Resolves to null if the server cannot be reached. */
  async function downloadPdf(options: PrintOptions): Promise<string | null> {
    if (!paper.requestPdf) return null;
    try {
      const { url, fileName } = await paper.requestPdf(options);
      return await fileSharing.downloadFile(url, fileName);
    } catch (error) {
      if (isConnectionError(error)) return null;
      throw error;
    }
  }

  /** Resolves when the user accepts the gaps, and rejects when the export is canceled. */
  function confirmMissingPhotos(photoCount: number, signal: AbortSignal): Promise<void> {
    return new Promise((continueExport, reject) => {
      const cancelExport = () => reject(new Error('The export was canceled'));
      if (signal.aborted) return cancelExport();
      signal.addEventListener('abort', cancelExport);
      setState({ status: 'missingPhotos', photoCount, continueExport: () => continueExport() });
    });
  }

  async function capturePdf({ paperSize, isLargePrint }: PrintOptions, signal: AbortSignal) {
    const { content, hasExpiredPhotos } = paper;
    const style = isLargePrint ? 'largePrint' : content.style;
    const allPages = await layoutInSlices(content, {
      geometry: { medium: 'print', paperSize },
      style,
      hasExpiredPhotos,
    });
    const { pages, missingPhotoCount } = await omitMissingPhotos(allPages, paper.loadPhoto);
    if (missingPhotoCount > 0) await confirmMissingPhotos(missingPhotoCount, signal);
    const bytes = await createImagePdf(content.title, pages, (page) => {
      if (signal.aborted || !stage.current) throw new Error('The export was canceled');
      setState({ status: 'capturing', pageNumber: page.number, pageCount: pages.length });
      const palette = getPalette(style, 'print', content.accentColor);
      return stage.current.capturePage(scalePrintPage(page, PixelRatio.get()), palette);
    });
    return fileSharing.writeFile(bytes, createFileName(content.title, content.date));
  }

  /** Resolves to whether the file reached the share sheet or the print dialog. */
  async function exportPaper(delivery: Delivery, isLargePrint: boolean): Promise<boolean> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const options = { paperSize: getDeviceLocale().paperSize, isLargePrint };
    setState({ status: 'preparing' });
    try {
      const uri = (await downloadPdf(options)) ?? (await capturePdf(options, signal));
      if (signal.aborted) return false;
      await deliverLocalPdf(uri, delivery);
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (getErrorCode(error) === 'internal') console.warn('Exporting the paper failed', error);
      setState({ status: 'idle', error });
      return false;
    }
  }

  /** Cancels a running export and clears the error of a failed one. */
  function resetExport(): void {
    controller.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, exportPaper, resetExport };
}
