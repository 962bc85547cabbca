import { LIMITS } from '@inkfold/core/limits';
import { KIND_FIELDS, type KindField } from '@inkfold/core/posts/kindFields';
import { isMatchField, type MatchFieldName } from '@inkfold/core/posts/matchResult';
import { listKindFields, POST_KINDS } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftValue } from '@/hooks/drafts/useDrafts';

import { Hint } from '../ui/Hint';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { BodyToolbar } from './BodyToolbar';
import type { FieldProps, TypedFieldName } from './composerFields';
import { DraftLineField } from './DraftLineField';
import { DraftTextInput } from './DraftTextInput';
import { EventTimeFields } from './EventTimeFields';
import { MatchFields } from './MatchFields';
import { OccasionPrompts } from './OccasionPrompts';

/** The input for one of a post kind's own fields. */
function DraftKindField({
  draftId,
  circle,
  name,
  onFocusField,
}: FieldProps & { name: Exclude<KindField, MatchFieldName> }) {
  const { t } = useTranslation();
  if (name === 'eventTime') return <EventTimeFields draftId={draftId} circle={circle} />;
  const { format, maxLength } = KIND_FIELDS[name];
  const inputProps = { draftId, name, limit: maxLength, onFocus: () => onFocusField(name) };
  if (format === 'line') return <DraftLineField {...inputProps} />;
  const label = t(`composer.fields.${name}.label`);
  return (
    <Section title={label}>
      <DraftTextInput
        {...inputProps}
        label={label}
        placeholder={t(`composer.fields.${name}.placeholder`)}
        size="short"
      />
    </Section>
  );
}

function HeadlineField({ draftId, onFocusField, hasHint }: FieldProps & { hasHint: boolean }) {
  const { t } = useTranslation();
  const isEmpty = useDraftValue(draftId, ({ fields }) => fields.headline === '');
  return (
    <Column gap="xs">
      <DraftTextInput
        draftId={draftId}
        name="headline"
        label={t('composer.headline')}
        placeholder={t('composer.headline')}
        limit={LIMITS.headlineLength}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxFontSizeMultiplier={1.5}
        onFocus={() => onFocusField('headline')}
        onSubmitEditing={() => onFocusField('body')}
      />
      {hasHint && isEmpty && <Hint icon="lightbulb-outline" text={t('composer.headlineHint')} />}
    </Column>
  );
}

/** The text fields that the draft's kind has. `focusedField` is the one that last had the focus. */
export function PostFields({
  focusedField,
  ...props
}: FieldProps & { focusedField: TypedFieldName }) {
  const { draftId, circle, targets, onFocusField } = props;
  const { t } = useTranslation();
  const kind = useDraftValue(draftId, ({ fields }) => fields.kind);
  const kindFields = listKindFields(kind).filter(
    (name): name is Exclude<KindField, MatchFieldName> => !isMatchField(name),
  );
  const { isPhotoRequired, isTextOptional } = POST_KINDS[kind];
  const isFocusedFieldShown = ['headline', 'bylineName', ...kindFields].includes(focusedField);
  const headlineField = <HeadlineField {...props} hasHint={!isTextOptional} />;
  const bodyInput = (
    <DraftTextInput
      draftId={draftId}
      name="body"
      label={t(kind === 'recipe' ? 'composer.steps' : 'composer.body')}
      placeholder={t(`composer.placeholders.${kind}`, { name: circle.honoree ?? circle.name })}
      limit={LIMITS.bodyLength}
      size={isPhotoRequired || isTextOptional ? 'short' : 'tall'}
      onFocus={() => onFocusField('body')}
    />
  );
  return (
    <Column>
      {kind === 'match' && <MatchFields {...props} />}
      <View ref={targets.registerTarget('headline')}>
        {kind === 'match' ? (
          <Section title={t('composer.match.report')}>{headlineField}</Section>
        ) : (
          headlineField
        )}
      </View>
      {kindFields.map((name) => (
        <View key={name} ref={targets.registerTarget(name)}>
          <DraftKindField {...props} name={name} />
        </View>
      ))}
      <View ref={targets.registerTarget('body')}>
        {kind === 'recipe' ? <Section title={t('composer.steps')}>{bodyInput}</Section> : bodyInput}
      </View>
      <BodyToolbar
        draftId={draftId}
        language={circle.language}
        dictatedField={isFocusedFieldShown ? focusedField : 'body'}
      />
      <OccasionPrompts draftId={draftId} circle={circle} />
    </Column>
  );
}
