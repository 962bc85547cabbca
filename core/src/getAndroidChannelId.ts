import type { NotificationKind } from './documents/user';

/** Android sets the sound on the channel, so each kind has a second channel for pushes at night. */
export function getAndroidChannelId(kind: NotificationKind, isSilent: boolean): string {
  return isSilent ? `${kind}-silent` : kind;
}
