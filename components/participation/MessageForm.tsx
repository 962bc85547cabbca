import { createMessageSchema } from '@inkfold/core/participation/createMessageSchema';
import type { Language } from '@inkfold/core/primitives';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { appendDictation } from '@/components/composer/appendDictation';
import { DictationButton } from '@/components/composer/DictationButton';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useUnsentText, useUnsentTextField } from '@/hooks/participation/useUnsentText';
import type { UnsentTextKey } from '@/state/participation/unsentTextStore';

export interface MessageFormProps {
  /** The key of the unsent text. Remount the form when it changes. */
  textKey: UnsentTextKey;
  label: string;
  characterLimit: number;
  language: Language;
  hint: string;
  sendLabel: string;
  /** Shows only a one-line field until there is text. */
  isCompact?: boolean;
  /** The text of the message that is being edited. */
  savedText?: string;
  onSend(text: string): Promise<void>;
  onCancel?(): void;
}

/** The field for a letter, an answer or a question. */
export function MessageForm(props: MessageFormProps) {
  const { textKey, label, characterLimit, savedText, onCancel } = props;
  const { t } = useTranslation();
  const schema = useMemo(() => createMessageSchema(characterLimit), [characterLimit]);
  const field = useUnsentTextField(textKey, schema, savedText);
  const { clearText } = useUnsentText(textKey);
  const { unsentTexts } = useSession();
  const isCollapsed = props.isCompact && field.text === '' && !onCancel;

  const send = useAction(async () => {
    const text = field.validate();
    if (text === null) return;
    await props.onSend(text);
    Keyboard.dismiss();
    field.setText('');
    clearText();
  });

  /** Reads the store, because the user can type during the transcription. */
  function appendText(text: string) {
    field.setText(appendDictation(unsentTexts.getState()[textKey] ?? savedText ?? '', text));
  }

  return (
    <Column gap="sm">
      <TextField
        {...field.inputProps}
        label={label}
        placeholder={label}
        isLabelHidden
        multiline
        characterLimit={isCollapsed ? undefined : characterLimit}
        numberOfLines={isCollapsed ? 1 : undefined}
        style={isCollapsed && styles.collapsedInput}
        trailing={
          <DictationButton
            fieldKey={textKey}
            variant="icon"
            language={props.language}
            onText={appendText}
          />
        }
      />
      <Hint icon="lock-outline" text={props.hint} />
      <ErrorBanner error={send.error} />
      {!isCollapsed && (
        <Row gap="sm" isWrapping>
          {onCancel && (
            <Button
              label={t('common.cancel')}
              variant="outline"
              onPress={onCancel}
              style={styles.button}
            />
          )}
          <Button
            label={savedText === undefined ? props.sendLabel : t('common.save')}
            onPress={send.run}
            style={styles.button}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  collapsedInput: { minHeight: CONTROL_HEIGHT - 2, paddingVertical: SPACING.lg - 1 },
  button: { flexGrow: 1 },
});
