import { proposeHeadline } from '@inkfold/core/composition/proposeHeadline';
import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDraftValue } from '@/hooks/drafts/useDrafts';

import { Hint } from '../ui/Hint';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { BodyToolbar } from './BodyToolbar';
import { DraftNameField } from './DraftNameField';
import { DraftTextInput } from './DraftTextInput';
import { EventTimeFields } from './EventTimeFields';
import { OccasionPrompts } from './OccasionPrompts';

/** While it is empty, it shows the headline that would be printed. */
function HeadlineField({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const proposal = useDraftValue(draftId, ({ fields }) =>
    fields.headline === '' ? proposeHeadline(fields.body) : null,
  );
  return (
    <Column gap="xs">
      <DraftTextInput
        draftId={draftId}
        name="headline"
        label={t('composer.headline')}
        placeholder={proposal || t('composer.headline')}
        limit={LIMITS.headlineLength}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxFontSizeMultiplier={1.5}
      />
      {proposal !== null && <Hint icon="lightbulb-outline" text={t('composer.proposalHint')} />}
    </Column>
  );
}

/** The text fields that the draft's kind has. */
export function PostFields({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const kind = useDraftValue(draftId, ({ fields }) => fields.kind);
  const bodyInput = (
    <DraftTextInput
      draftId={draftId}
      name="body"
      label={t(kind === 'recipe' ? 'composer.steps' : 'composer.body')}
      placeholder={t(`composer.placeholders.${kind}`, { name: circle.honoree ?? circle.name })}
      limit={LIMITS.bodyLength}
      style={kind === 'photo' ? styles.shortInput : styles.tallInput}
    />
  );
  return (
    <Column>
      <HeadlineField draftId={draftId} />
      {kind === 'applause' && <DraftNameField draftId={draftId} name="recipientName" />}
      {kind === 'event' && <EventTimeFields draftId={draftId} />}
      {kind === 'recipe' && (
        <Section title={t('composer.ingredients')}>
          <DraftTextInput
            draftId={draftId}
            name="ingredients"
            label={t('composer.ingredients')}
            placeholder={t('composer.ingredientsPlaceholder')}
            limit={LIMITS.ingredientsLength}
            style={styles.shortInput}
          />
        </Section>
      )}
      {kind === 'recipe' ? <Section title={t('composer.steps')}>{bodyInput}</Section> : bodyInput}
      <BodyToolbar draftId={draftId} language={circle.language} />
      <OccasionPrompts draftId={draftId} circle={circle} />
    </Column>
  );
}

const styles = StyleSheet.create({ shortInput: { minHeight: 84 }, tallInput: { minHeight: 136 } });
