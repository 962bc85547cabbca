import type { KindField } from '@inkfold/core/posts/kindFields';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useColors, useColorScheme } from '@/context/ThemeContext';
import { useDraftField } from '@/hooks/drafts/useDrafts';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

const MIN_HEIGHTS = { line: MIN_TARGET_SIZE, short: 84, tall: 136 };

interface DraftTextInputProps extends Omit<TextInputProps, 'style'> {
  draftId: string;
  name: 'headline' | 'body' | KindField;
  label: string;
  limit: number;
  size?: keyof typeof MIN_HEIGHTS;
}

/** A borderless input in the paper's type, which grows with its text. */
export function DraftTextInput({
  draftId,
  name,
  label,
  limit,
  size = 'line',
  ...inputProps
}: DraftTextInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useDraftField(draftId, name);
  return (
    <Column gap="xs">
      <TextInput
        {...inputProps}
        multiline
        scrollEnabled={false}
        aria-label={label}
        value={text}
        onChangeText={setText}
        placeholderTextColor={colors.muted}
        keyboardAppearance={useColorScheme()}
        style={[
          TEXT_STYLES[name === 'headline' ? 'title' : 'prose'],
          styles.input,
          { color: colors.text, minHeight: MIN_HEIGHTS[size] },
        ]}
      />
      {text.length > limit && (
        <AppText variant="small" color="danger" role="alert" aria-live="polite">
          {t('composer.overLimit', { count: text.length - limit, limit })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, textAlignVertical: 'top' },
});
