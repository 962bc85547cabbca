import type { PdfFile, PrintOptions } from '@inkfold/core/contracts/pdf';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { Photo } from '@inkfold/core/primitives';

import type { PhotoLoader } from '../photos/PhotoLoader';

/** What the reader shows: an issue, My Paper or the sample issue. */
export interface Paper {
  content: IssueContent;
  loadPhoto: PhotoLoader;
  /** Resolves to the local file of the largest rendition. Without it, photos cannot be saved or shared. */
  loadLargestPhoto?(photo: Photo): Promise<string>;
  hasExpiredPhotos?: boolean;
  /** Requests the server's PDF. Without it, or without a connection, the phone captures the pages. */
  requestPdf?(options: PrintOptions): Promise<PdfFile>;
}
