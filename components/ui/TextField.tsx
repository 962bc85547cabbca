import { useContext, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import { createThemedStyles, useColors, useColorScheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IsInSheetContext } from './Sheet';
import { Column, Row } from './Stack';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string;
  icon?: IconName;
  /** An icon button at the end of the field. */
  trailing?: ReactNode;
  /** Shows a counter. Longer text is never cut; the caller reports it through `error`. */
  characterLimit?: number;
  /** For a field whose heading already names it. */
  isLabelHidden?: boolean;
  /** For a field on the navy background. */
  isOnHeader?: boolean;
}

export function TextField({
  label,
  error,
  icon,
  trailing,
  characterLimit,
  isLabelHidden,
  isOnHeader,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useColorScheme();
  const { SheetTextInput } = useServices().views;
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const isScrollable = inputProps.multiline && inputProps.scrollEnabled !== false;
  useAnnouncement(error);

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="label" color={isOnHeader ? 'onHeader' : 'text'}>
          {label}
        </AppText>
      )}
      <Row
        gap="sm"
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <Input
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={colorScheme}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isScrollable && styles.scrollable,
            style,
          ]}
        />
        {trailing && <Row style={styles.trailing}>{trailing}</Row>}
      </Row>
      {error !== undefined && (
        <AppText variant="small" color={isOnHeader ? 'onHeaderDanger' : 'danger'} role="alert">
          {error}
        </AppText>
      )}
      {characterLimit !== undefined && (
        <AppText variant="small" color="muted" style={styles.counter}>
          {t('common.characterCount', { length: inputProps.value.length, limit: characterLimit })}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingVertical: SPACING.md,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 2 * CONTROL_HEIGHT,
    textAlignVertical: 'top',
  },
  scrollable: { maxHeight: 4 * CONTROL_HEIGHT },
  trailing: { alignSelf: 'flex-end', height: CONTROL_HEIGHT - 2, marginRight: -SPACING.md },
  counter: { textAlign: 'right' },
}));
