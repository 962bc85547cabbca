import type { PickedPhoto } from './PhotoPicker';
import type { Unsubscribe } from './Unsubscribe';

export interface SharedImage {
  uri: string;
  mimeType?: string;
}

/** What another app has shared. Its files are temporary. */
export interface IncomingShare {
  text: string;
  images: SharedImage[];
  /** The number of items that are neither text nor an image. */
  unsupportedCount: number;
}

/** The receiving end of the system's share sheet. The system holds only the latest share. */
export interface ShareSource {
  /** Returns the same share until it is cleared or replaced. */
  readShare(): IncomingShare | null;
  /** Encodes `image` like a picked photo. Rejects if it cannot be decoded. */
  encodeImage(image: SharedImage): Promise<PickedPhoto>;
  /** Also deletes the share's files. */
  clearShare(): void;
  /** Calls `listener` whenever a share may have arrived. */
  subscribe(listener: () => void): Unsubscribe;
}
