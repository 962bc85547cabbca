import type { Circle } from '@inkfold/core/documents/circle';
import { useState } from 'react';

import type { Loadable } from '../data/Loadable';
import { useAction } from '../data/useAction';
import { useAsyncData } from '../data/useAsyncData';
import { useNow } from '../ui/useNow';

interface InviteRequests<Invite> {
  kind: 'member' | 'gift';
  getInvite(): Promise<Invite>;
  regenerateInvite(): Promise<unknown>;
}

export interface InviteState<Invite> extends Loadable<Invite> {
  regenerate(): Promise<unknown>;
  isRegenerating: boolean;
  /** Undefined also if only the response was lost, and the code has changed after all. */
  regenerationError: unknown;
}

/** A circle's current code. `data` is undefined while the code may be a replaced or expired one. */
export function useInvite<Invite extends { code: string; expiresAt?: number }>(
  { id, inviteRevision, inviteValidityDays }: Circle,
  { kind, getInvite, regenerateInvite }: InviteRequests<Invite>,
): InviteState<Invite> {
  const now = useNow();
  const [expiredCode, setExpiredCode] = useState<string>();
  const [replacedCode, setReplacedCode] = useState<string>();
  const invite = useAsyncData(
    ['invite', kind, id, inviteRevision, inviteValidityDays, expiredCode],
    getInvite,
  );
  const { code, expiresAt = Infinity } = invite.data ?? {};
  if (now >= expiresAt && code !== expiredCode) setExpiredCode(code);

  const regeneration = useAction(async () => {
    setReplacedCode(code);
    await regenerateInvite().finally(invite.retry);
  });

  return {
    ...invite,
    data: regeneration.isPending ? undefined : invite.data,
    regenerate: regeneration.run,
    isRegenerating: regeneration.isPending,
    regenerationError: code === replacedCode ? regeneration.error : undefined,
  };
}
