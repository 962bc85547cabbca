import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import { useOwnMemberships } from '@/hooks/circles/useCircles';
import { useDeleteDraft } from '@/hooks/drafts/useDeleteDraft';
import { useDraftList } from '@/hooks/drafts/useDrafts';
import { getDraftText } from '@/state/drafts/Draft';
import { listFormerCircleKeys } from '@/state/participation/unsentTextStore';

import { OrphanedTextCard } from '../participation/OrphanedTextCards';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { RefusedEntryCard } from './RefusedEntryCard';
import { UnsentTextCard } from './UnsentTextCard';

/** Unprinted text from circles that the user is no longer in. It stays until the user deletes it. */
export function FormerCircleWork() {
  const { t } = useTranslation();
  const { list } = useDraftList();
  const deleteDraft = useDeleteDraft();
  const memberships = useOwnMemberships().data;
  const allEntries = useStore(useSession().outbox.store, (state) => state.entries);
  const circleIds = memberships?.map(({ circleId }) => circleId) ?? [];
  const textKeys = useStore(
    useSession().unsentTexts,
    useShallow((texts) => listFormerCircleKeys(texts, circleIds)),
  );
  if (!memberships) return null;

  const isFormer = ({ circleId }: { circleId: string }) => !circleIds.includes(circleId);
  const drafts = list.filter((draft) => isFormer(draft) && draft.intent !== 'delete');
  const entries = allEntries.filter((entry) => entry.refusal && isFormer(entry));
  if (drafts.length + entries.length + textKeys.length === 0) return null;

  return (
    <Section title={t('newsroom.former.title')}>
      {drafts.map((draft) => (
        <UnsentTextCard
          key={draft.id}
          title={t('newsroom.former.post')}
          reason={t('errors.notMember')}
          text={getDraftText(draft)}
        >
          <Button
            label={t('newsroom.delete')}
            variant="plainDanger"
            isCompact
            onPress={() => void deleteDraft(draft)}
          />
        </UnsentTextCard>
      ))}
      {entries.map((entry) => (
        <RefusedEntryCard key={entry.path} entry={entry} />
      ))}
      {textKeys.map((textKey) => (
        <OrphanedTextCard key={textKey} variant="formerCircle" textKey={textKey} />
      ))}
    </Section>
  );
}
