import type { Circle } from '@inkfold/core/documents/circle';
import { listSentenceStarters } from '@inkfold/core/posts/sentenceStarters';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';

import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';

/** Sentence openings for a guest, in the edition's language, until the body has text. */
export function OccasionPrompts({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const kind = useDraftValue(draftId, ({ fields }) => (fields.kind === 'wish' ? 'wish' : 'memory'));
  const isBodyEmpty = useDraftValue(draftId, ({ fields }) => fields.body === '');
  const { occasion, language } = circle;
  if (!occasion || !isBodyEmpty) return null;
  return (
    <Section title={t('composer.promptsTitle')}>
      <Row gap="sm" isWrapping>
        {listSentenceStarters(language, occasion, kind).map((starter) => (
          <Chip
            key={starter}
            label={`${starter} …`}
            onPress={() => void drafts.editFields(draftId, { body: `${starter} ` })}
          />
        ))}
      </Row>
    </Section>
  );
}
