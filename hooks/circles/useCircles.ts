import { updateCircleContract } from '@inkfold/core/contracts/circles';
import type { RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Membership } from '@inkfold/core/documents/membership';
import { AppError } from '@inkfold/core/errors';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { getCircleSource, getOwnMembershipsSource } from '@/services/queries/circleSources';
import { clearFormerCircles } from '@/state/session/Session';

import type { Loadable } from '../data/Loadable';
import { useLiveData, useLiveDataList, type LiveData } from '../data/useLiveData';

const NOT_MEMBER_ERROR = new AppError('notMember', 'The circle is not among the memberships');

/** A circle with the signed-in user's membership in it. */
export interface OwnCircle {
  circle: Circle;
  membership: Membership;
}

export function useOwnMemberships(): LiveData<Membership[]> {
  return useLiveData(getOwnMembershipsSource(useSession().userId));
}

function useOwnCircles(circleId?: string): LiveData<OwnCircle[]> {
  const own = useOwnMemberships();
  const memberships = useMemo(
    () =>
      own.data
        ?.filter((membership) => !circleId || membership.circleId === circleId)
        .sort((first, second) => first.joinedAt - second.joinedAt),
    [own.data, circleId],
  );
  const circles = useLiveDataList(
    (memberships ?? []).map((membership) => getCircleSource(membership.circleId)),
  );
  const data = useMemo(() => {
    const loaded = memberships?.flatMap((membership, index) => {
      const circle = circles.data[index];
      return circle ? [{ circle, membership }] : [];
    });
    const isLoading = loaded?.length === 0 && circles.data.includes(undefined);
    return isLoading ? undefined : loaded;
  }, [memberships, circles.data]);

  return {
    data,
    error: own.error ?? circles.error,
    isConfirmed: own.isConfirmed && circles.isConfirmed,
    retry() {
      own.retry();
      circles.retry();
    },
  };
}

/** Returns the user's circles and special editions, in the order of joining. */
export function useCircles(): LiveData<OwnCircle[]> {
  return useOwnCircles();
}

/** Fails with `notMember` once the server has confirmed that the user is not in the circle. */
export function useCircle(circleId: string): Loadable<OwnCircle> {
  const { data, error, isConfirmed, retry } = useOwnCircles(circleId);
  const isNotMember = isConfirmed && data?.length === 0;
  return { data: data?.[0], error: isNotMember ? NOT_MEMBER_ERROR : error, retry };
}

/** Returns the circle that the tabs show. `data` is null when the user has none. */
export function useSelectedCircle(): Loadable<OwnCircle | null> {
  const circles = useCircles();
  const selectedId = useStore(useSession().selection, (state) => state.circleId);
  const selected =
    circles.data?.find(({ circle }) => circle.id === selectedId) ?? circles.data?.[0];
  return { ...circles, data: circles.data && (selected ?? null) };
}

type CircleChanges = Omit<RequestInput<typeof updateCircleContract>, 'circleId'>;

export function useUpdateCircle(
  circleId: string,
): (changes: CircleChanges) => Promise<ResponseOf<typeof updateCircleContract>> {
  const { backend } = useServices();
  return (changes) => backend.call(updateCircleContract, { circleId, ...changes });
}

/** Clears a circle from the phone once the server confirms that the membership has ended. */
export function useFormerCircleCleanup(): void {
  const services = useServices();
  const session = useSession();
  const { data: memberships, isConfirmed } = useOwnMemberships();
  useEffect(() => {
    if (!memberships || !isConfirmed) return;
    const circleIds = memberships.map((membership) => membership.circleId);
    clearFormerCircles(services, session, circleIds).catch((error: unknown) =>
      console.warn('Clearing former circles failed', error),
    );
  }, [memberships, isConfirmed, services, session]);
}
