import type { PushKind } from './pushData';

/** Android sets the sound on the channel, so each kind has a second channel for pushes at night. */
export function getAndroidChannelId(kind: PushKind | 'unsentWork', isSilent: boolean): string {
  return isSilent ? `${kind}-silent` : kind;
}
