import type { Contract, RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';
import type { GeoLocation } from '@inkfold/core/documents/circle';
import type { Language, PaperSize } from '@inkfold/core/primitives';
import type { View } from 'react-native';

import type { BackgroundTask } from './BackgroundTask';
import type { Billing } from './Billing';
import type { CartoonRenderer } from './CartoonRenderer';
import type { Connectivity } from './Connectivity';
import type { Database } from './Database';
import type { Dictation } from './Dictation';
import type { DraftingModel } from './DraftingModel';
import type { FileStore } from './FileStore';
import type { HomeWidget } from './HomeWidget';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NativeViews } from './NativeViews';
import type { Notifications } from './Notifications';
import type { PhotoPicker } from './PhotoPicker';
import type { ShareSource } from './ShareSource';
import type { Unsubscribe } from './Unsubscribe';

export type LocationResult =
  { status: 'found'; location: GeoLocation } | { status: 'permissionDenied' | 'unavailable' };

export type SharedFileType = 'pdf' | 'jpeg';

export interface DeviceLocale {
  /** The first of the phone's languages that the app speaks. */
  language: Language;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  timeZone: string;
  uses24HourClock: boolean | null;
  paperSize: PaperSize;
}

/** Hands files to other apps. Only the latest file is kept. */
export interface FileSharing {
  /** Resolves to the local URI. */
  downloadFile(url: string, fileName: string): Promise<string>;
  /** Resolves to the local URI. */
  writeFile(bytes: Uint8Array, fileName: string): Promise<string>;
  /** Resolves to the URI of the copy. */
  copyFile(sourceUri: string, fileName: string): Promise<string>;
  /** Deletes the file that is kept. */
  deleteFiles(): Promise<void>;
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  /** Opens the system print dialog for a PDF. Resolves also when the user dismisses it. */
  printFile(uri: string): Promise<void>;
}

/** The phone's own photos. The app only adds to them. */
export interface PhotoLibrary {
  /** Asks for the permission to add if the system needs one. `uri` is a local JPEG file. */
  savePhoto(uri: string): Promise<'saved' | 'permissionDenied'>;
}

/** The App Store or Google Play. */
export interface AppStore {
  /** Opens the app's page, where the user can install an update. */
  openListing(): Promise<void>;
  /** Lets the user rate the app in their store. */
  requestReview(): Promise<void>;
}

export interface Speech {
  /**
   * Resolves when `text` has been spoken or was stopped. `language` is an ISO 639-1 code; without a
   * voice for it, the system uses its default voice. A `rate` of 1 is the normal speed.
   */
  speakText(text: string, language: string, rate: number): Promise<'done' | 'stopped'>;
  stopSpeaking(): Promise<void>;
}

export interface ViewCapture {
  /** Resolves to a JPEG of `view` in base64. */
  captureView(view: View): Promise<string>;
}

export interface TextSharing {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareText(subject: string, message: string): Promise<void>;
}

export type PickedFile =
  { status: 'picked'; bytes: Uint8Array } | { status: 'canceled' | 'tooLarge' };

export interface FilePicker {
  /** Opens the system file picker. A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
}

export interface LocationSource {
  /** Asks for the permission if needed, and reads the phone's approximate position once. */
  getCoarseLocation(): Promise<LocationResult>;
}

export interface LinkSource {
  /** Calls `listener` with the URL that started the app, if any, and with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface AuthService {
  /** Calls `listener` once the stored sign-in is restored, and on each change. */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}

/** The person or company that runs this deployment and is responsible for its users' data. */
interface Operator {
  name: string;
  postalAddress: string;
  email: string;
}

interface Backend {
  /** Invokes a callable function. Rejects with an `AppError`. */
  call<C extends Contract>(contract: C, request: RequestInput<C>): Promise<ResponseOf<C>>;
}

export interface FirebaseServices {
  auth: AuthService;
  backend: Backend;
  connectivity: Connectivity;
  database: Database;
}

/** What a phone provides and a browser or a test lacks. */
export interface DeviceServices {
  backgroundTask: BackgroundTask;
  cartoonRenderer: CartoonRenderer;
  drafting: DraftingModel;
  dictation: Dictation;
  files: FileStore;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  getDeviceLocale(): DeviceLocale;
  homeWidget: HomeWidget;
  links: LinkSource;
  notifications: Notifications;
  location: LocationSource;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  shares: ShareSource;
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
