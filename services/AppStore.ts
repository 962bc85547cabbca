/** The App Store or Google Play. */
export interface AppStore {
  /** Opens the app's page, where the user can install an update. */
  openListing(): Promise<void>;
  /** Lets the user rate the app in their store. */
  requestReview(): Promise<void>;
}
