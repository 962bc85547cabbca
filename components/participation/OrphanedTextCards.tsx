import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import { listOrphanedKeys } from '@/state/participation/unsentTextStore';

import { OrphanedTextCard } from './OrphanedTextCard';

interface OrphanedTextCardsProps {
  circleId: string;
  form: 'weeklyAnswer' | 'question';
  /** The ids under `form` whose fields are still on the screen. */
  openIds: (string | null)[];
}

/** Shows what the user typed, but did not send, into a field that a publication or an editor has closed. */
export function OrphanedTextCards({ circleId, form, openIds }: OrphanedTextCardsProps) {
  const textKeys = useStore(
    useSession().unsentTexts,
    useShallow((texts) => listOrphanedKeys(texts, circleId, form, openIds)),
  );
  return textKeys.map((textKey) => (
    <OrphanedTextCard key={textKey} variant={form} textKey={textKey} />
  ));
}
