export interface TextSharing {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareText(subject: string, message: string): Promise<void>;
}
