import { occasionSchema, type Occasion } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import type { EditionFormState } from '@/hooks/special-edition/useEditionForm';

import { Chip } from '../ui/Chip';
import { Hint } from '../ui/Hint';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';

const OCCASION_ICONS: Record<Occasion, IconName> = {
  birthday: 'cake-variant-outline',
  wedding: 'ring',
  farewell: 'hand-wave-outline',
};

/** The occasion, and the words of the front page. */
export function EditionTextFields({ form }: { form: EditionFormState }) {
  const { t } = useTranslation();
  const { occasion } = form.options;
  return (
    <>
      <Section title={t('specialEdition.occasion')}>
        <Row gap="sm" role="radiogroup" isWrapping>
          {occasionSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`specialEdition.occasions.${option}.name`)}
              icon={OCCASION_ICONS[option]}
              isSelected={option === occasion}
              onPress={() => form.updateOptions({ occasion: option })}
            />
          ))}
        </Row>
      </Section>
      <TextField
        {...form.honoreeField.inputProps}
        label={t(`specialEdition.occasions.${occasion}.honoree`)}
        placeholder={t(`specialEdition.occasions.${occasion}.honoreeExample`)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column gap="xs">
        <TextField
          {...form.nameField.inputProps}
          error={form.isNameProposed ? undefined : form.nameField.inputProps.error}
          label={t('specialEdition.form.name')}
          placeholder={form.proposedName}
          autoCapitalize="words"
          returnKeyType="done"
        />
        {form.isNameProposed && form.honoreeField.text.trim() !== '' && (
          <Hint icon="lightbulb-on-outline" text={t('specialEdition.form.nameHint')} />
        )}
      </Column>
      <TextField
        {...form.dedicationField.inputProps}
        label={t('specialEdition.form.dedication')}
        placeholder={t('specialEdition.form.dedicationPlaceholder')}
        characterLimit={LIMITS.dedicationLength}
        multiline
      />
    </>
  );
}
