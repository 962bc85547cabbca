import { KIND_FIELDS, type KindField } from '@inkfold/core/posts/kindFields';
import { useTranslation } from 'react-i18next';

import { Section } from '../ui/Section';
import { DraftLineField } from './DraftLineField';
import { DraftTextInput } from './DraftTextInput';
import { EventTimeFields } from './EventTimeFields';

/** The input for one of a post kind's own fields. */
export function KindFieldInput({ draftId, name }: { draftId: string; name: KindField }) {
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
