import { useSession } from '@/context/SessionContext';
import { getReadingPosition, saveReadingPosition } from '@/state/reader/readingPositionStore';

import type { PositionStore } from './usePageNavigation';

export function usePositionStore(circleId: string | null, paperId: string): PositionStore {
  const { readingPositions } = useSession();
  return {
    initialPosition: getReadingPosition(readingPositions, paperId),
    savePosition: (position) =>
      saveReadingPosition(readingPositions, { paperId, circleId, position }),
  };
}
