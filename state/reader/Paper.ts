import type { PdfFile, PrintOptions } from '@inkfold/core/contracts/pdf';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';

import type { PhotoLoader } from '../photos/PhotoLoader';

/** What the reader shows: an issue, My Paper or the sample issue. */
export interface Paper {
  content: IssueContent;
  loadPhoto: PhotoLoader;
  hasExpiredPhotos?: boolean;
  /** Requests the server's PDF. Without it, or without a connection, the phone captures the pages. */
  requestPdf?(options: PrintOptions): Promise<PdfFile>;
}
