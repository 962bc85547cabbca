import type { PdfFile } from '@inkfold/core/contracts/pdf';

import { useServices } from '@/context/ServicesContext';

export type Delivery = 'share' | 'print';

export interface PdfDelivery {
  /** Downloads `file`, then opens the share sheet or the print dialog. */
  deliverPdf(file: PdfFile, delivery: Delivery): Promise<void>;
  deliverLocalPdf(uri: string, delivery: Delivery): Promise<void>;
}

export function usePdfDelivery(): PdfDelivery {
  const { fileSharing } = useServices();
  const deliverLocalPdf = (uri: string, delivery: Delivery) =>
    delivery === 'print' ? fileSharing.printFile(uri) : fileSharing.shareFile(uri, 'pdf');
  return {
    deliverLocalPdf,
    deliverPdf: async ({ url, fileName }, delivery) =>
      deliverLocalPdf(await fileSharing.downloadFile(url, fileName), delivery),
  };
}
