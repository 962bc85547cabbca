import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';

import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';

const PROMPT_NAMES = ['first', 'second', 'third'] as const;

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
        {PROMPT_NAMES.map((name) => {
          const prompt = t(`composer.prompts.${occasion}.${kind}.${name}`, { lng: language });
          return (
            <Chip
              key={name}
              label={`${prompt} …`}
              onPress={() => void drafts.editFields(draftId, { body: `${prompt} ` })}
            />
          );
        })}
      </Row>
    </Section>
  );
}
