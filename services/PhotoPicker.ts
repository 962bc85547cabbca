export type PhotoSource = 'camera' | 'library';

/** A JPEG in a temporary directory. Copy it with `FileStore.copyFrom` before keeping a reference. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PickedPhotos {
  status: 'picked';
  photos: PickedPhoto[];
  unreadableCount: number;
}

export type PhotoPickResult = PickedPhotos | { status: 'canceled' | 'permissionDenied' };

export interface PhotoPicker {
  /** Each photo is upright, opaque, without metadata and at most 1600 px on its long edge. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Like `pickPhotos` for one photo, which the user crops to a square. The camera faces the user. */
  pickPortrait(source: PhotoSource): Promise<PhotoPickResult>;
  /** Resolves, once, to the result of a pick during which Android killed the app. Otherwise to `canceled`. */
  recoverPhotos(): Promise<PhotoPickResult>;
}
