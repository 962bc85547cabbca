/** Work that the system starts at a time of its choice, while the app is closed and the phone has a network. */
export interface BackgroundTask {
  /** Call it at module scope: the task also runs without any UI. */
  setHandler(runTask: () => Promise<void>): void;
  /** While enabled, the task repeats, also after a restart of the phone. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
