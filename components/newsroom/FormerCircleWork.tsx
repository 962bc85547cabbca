import { useTranslation } from 'react-i18next';

import { useFormerCircleWork, type FormerWork } from '@/hooks/circles/useFormerCircleWork';
import { useDeleteDraft } from '@/hooks/drafts/useDeleteDraft';
import { getDraftText } from '@/state/drafts/Draft';

import { OrphanedTextCard } from '../participation/OrphanedTextCards';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { RefusedEntryCard } from './RefusedEntryCard';
import { UnsentTextCard } from './UnsentTextCard';

export function FormerWorkCards({ drafts, entries, textKeys }: FormerWork) {
  const { t } = useTranslation();
  const deleteDraft = useDeleteDraft();
  return (
    <>
      {drafts.map((draft) => (
        <UnsentTextCard
          key={draft.id}
          title={t('newsroom.former.post')}
          reason={t('participation.missedText.formerCircle.reason')}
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
        <RefusedEntryCard key={entry.path} entry={entry} isFormerCircle />
      ))}
      {textKeys.map((key) => (
        <OrphanedTextCard key={key} variant="formerCircle" textKey={key} />
      ))}
    </>
  );
}

/** Unprinted text from circles that the user is no longer in. It stays until the user deletes it. */
export function FormerCircleWork() {
  const { t } = useTranslation();
  const work = useFormerCircleWork();
  if (work.drafts.length + work.entries.length + work.textKeys.length === 0) return null;
  return (
    <Section title={t('newsroom.former.title')}>
      <FormerWorkCards {...work} />
    </Section>
  );
}
