export const DEV_PROJECT_ID = 'demo-inkfold';
export const DEFAULT_PORT_BASE = 9100;

/** Each local service listens at the port base plus its offset. */
export const PORT_OFFSETS = {
  auth: 0,
  firestore: 1,
  firestoreWebSocket: 2,
  functions: 3,
  hub: 4,
  logging: 5,
  eventarc: 6,
  tasks: 7,
  smtp: 8,
  devServer: 9,
  preview: 10,
  metro: 11,
  inspector: 12,
  /** Nothing listens here: Google's client libraries are pointed at it for metadata requests. */
  metadata: 13,
} as const;

export type ServiceName = keyof typeof PORT_OFFSETS;
