import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { KIND_FIELDS, type KindField } from '@inkfold/core/posts/kindFields';
import { listKindFields, POST_KINDS } from '@inkfold/core/posts/postKinds';
import { splitPost } from '@inkfold/core/text/splitPost';
import { useTranslation } from 'react-i18next';

import { useDraftValue } from '@/hooks/drafts/useDrafts';

import { Hint } from '../ui/Hint';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { BodyToolbar } from './BodyToolbar';
import { DraftLineField } from './DraftLineField';
import { DraftTextInput } from './DraftTextInput';
import { EventTimeFields } from './EventTimeFields';
import { OccasionPrompts } from './OccasionPrompts';

/** The input for one of a post kind's own fields. */
function KindFieldInput({ draftId, name }: { draftId: string; name: KindField }) {
  const { t } = useTranslation();
  if (name === 'eventTime') return <EventTimeFields draftId={draftId} />;
  const { format, maxLength } = KIND_FIELDS[name];
  if (format === 'line') return <DraftLineField draftId={draftId} name={name} limit={maxLength} />;
  const label = t(`composer.fields.${name}.label`);
  return (
    <Section title={label}>
      <DraftTextInput
        draftId={draftId}
        name={name}
        label={label}
        placeholder={t(`composer.fields.${name}.placeholder`)}
        limit={maxLength}
        size="short"
      />
    </Section>
  );
}

/** While it is empty, it shows the headline that would be printed. */
function HeadlineField({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const proposal = useDraftValue(draftId, ({ fields }) =>
    fields.headline === '' ? (splitPost(fields, circle.language).headline?.text ?? '') : null,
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
      size={POST_KINDS[kind].isPhotoRequired ? 'short' : 'tall'}
    />
  );
  return (
    <Column>
      <HeadlineField draftId={draftId} circle={circle} />
      {listKindFields(kind).map((name) => (
        <KindFieldInput key={name} draftId={draftId} name={name} />
      ))}
      {kind === 'recipe' ? <Section title={t('composer.steps')}>{bodyInput}</Section> : bodyInput}
      <BodyToolbar draftId={draftId} language={circle.language} />
      <OccasionPrompts draftId={draftId} circle={circle} />
    </Column>
  );
}
