import type { AuthService } from './AuthService';
import type { Backend } from './Backend';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { Dictation } from './Dictation';
import type { FileStore } from './FileStore';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkSource } from './LinkSource';
import type { NativeViews } from './NativeViews';
import type { PhotoPicker } from './PhotoPicker';
import type { TextSharing } from './TextSharing';

export interface FirebaseServices {
  auth: AuthService;
  backend: Backend;
  database: Database;
}

/** What a phone provides and a browser or a test lacks. */
export interface DeviceServices {
  connectivity: Connectivity;
  dictation: Dictation;
  files: FileStore;
  links: LinkSource;
  photoPicker: PhotoPicker;
  storage: KeyValueStorage;
  textSharing: TextSharing;
  views: NativeViews;
}

/** What an entry point hands to `App`. */
export interface Services extends FirebaseServices, DeviceServices {}

export type Unsubscribe = () => void;
