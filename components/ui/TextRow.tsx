import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v4';

import type { IconName } from '@/constants/IconName';
import { useAction } from '@/hooks/data/useAction';
import { useTextField } from '@/hooks/ui/useTextField';

import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { SheetRow } from './SheetRow';
import { TextField } from './TextField';

interface TextRowProps {
  title: string;
  icon: IconName;
  hint?: string;
  value: string;
  schema: z.ZodType<string>;
  saveText(text: string): Promise<unknown>;
}

interface TextFormProps extends TextRowProps {
  onEdit(text: string): void;
}

/** The text lives here and not in the row, because props reach a sheet's content a render late. */
function TextForm({ title, hint, value, schema, saveText, onEdit }: TextFormProps) {
  const { t } = useTranslation();
  const field = useTextField(schema, value);
  const saving = useAction(async () => {
    const text = field.validate();
    if (text !== null) await saveText(text);
  });

  function changeText(text: string) {
    field.setText(text);
    onEdit(text);
  }

  return (
    <>
      {hint && <AppText color="muted">{hint}</AppText>}
      <TextField
        {...field.inputProps}
        label={title}
        isLabelHidden
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={() => saving.run()}
      />
      <ErrorBanner error={saving.error} />
      <Button label={t('common.save')} isLoading={saving.isPending} onPress={saving.run} />
    </>
  );
}

/** A row that edits one line in a sheet. Unsaved text is still there when the sheet reopens. */
export function TextRow(props: TextRowProps) {
  const { title, icon, value } = props;
  const [unsavedText, setUnsavedText] = useState<string | null>(null);

  async function saveText(text: string) {
    await props.saveText(text);
    setUnsavedText(null);
  }

  return (
    <SheetRow title={title} subtitle={value} icon={icon}>
      {(closeSheet) => (
        <TextForm
          {...props}
          value={unsavedText ?? value}
          saveText={(text) => saveText(text).then(closeSheet)}
          onEdit={setUnsavedText}
        />
      )}
    </SheetRow>
  );
}
