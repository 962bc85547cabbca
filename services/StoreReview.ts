export interface StoreReview {
  /** Lets the user rate the app in their store. */
  requestReview(): Promise<void>;
}
