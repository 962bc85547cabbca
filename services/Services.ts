import type { AuthService } from './AuthService';
import type { Backend } from './Backend';
import type { Billing } from './Billing';
import type { CartoonRenderer } from './CartoonRenderer';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { DeviceLocale } from './DeviceLocale';
import type { Dictation } from './Dictation';
import type { DraftingModel } from './DraftingModel';
import type { FileSharing } from './FileSharing';
import type { FileStore } from './FileStore';
import type { HomeWidget } from './HomeWidget';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkSource } from './LinkSource';
import type { LocationSource } from './LocationSource';
import type { NativeViews } from './NativeViews';
import type { Notifications } from './Notifications';
import type { Operator } from './Operator';
import type { PhotoPicker } from './PhotoPicker';
import type { Speech } from './Speech';
import type { AppStore } from './AppStore';
import type { TextSharing } from './TextSharing';
import type { ViewCapture } from './ViewCapture';

export interface FirebaseServices {
  auth: AuthService;
  backend: Backend;
  database: Database;
}

/** What a phone provides and a browser or a test lacks. */
export interface DeviceServices {
  cartoonRenderer: CartoonRenderer;
  connectivity: Connectivity;
  drafting: DraftingModel;
  dictation: Dictation;
  files: FileStore;
  fileSharing: FileSharing;
  getDeviceLocale(): DeviceLocale;
  homeWidget: HomeWidget;
  links: LinkSource;
  notifications: Notifications;
  location: LocationSource;
  photoPicker: PhotoPicker;
  speech: Speech;
  storage: KeyValueStorage;
  appStore: AppStore;
  textSharing: TextSharing;
  viewCapture: ViewCapture;
  views: NativeViews;
}

/** What an entry point hands to `App`. */
export interface Services extends FirebaseServices, DeviceServices {
  billing: Billing;
  operator: Operator;
}
