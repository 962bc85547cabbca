import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v4';

export interface TextFieldState {
  /** The text as typed. */
  text: string;
  setText(text: string): void;
  /** Shows the error, if any, and returns the parsed value or null. */
  validate(): string | null;
  /** Spread into a `TextField`. */
  inputProps: {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onBlur(): void;
  };
}

/** Holds a field's text and checks it against the contract's schema, on blur and on submit. */
export function useTextField(
  schema: z.ZodType<string>,
  initialText = '',
  invalidMessage?: string,
): TextFieldState {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const result = schema.safeParse(text);
  const issue = result.error?.issues[0];

  function getError(): string | undefined {
    if (issue?.code === 'too_big' && !invalidMessage)
      return t('common.tooLong', { limit: issue.maximum });
    return issue && isErrorVisible ? (invalidMessage ?? t('common.required')) : undefined;
  }

  return {
    text,
    setText,
    validate() {
      setIsErrorVisible(!result.success);
      return result.data ?? null;
    },
    inputProps: {
      value: text,
      error: getError(),
      onChangeText: setText,
      onBlur: () => {
        if (text !== '') setIsErrorVisible(!result.success);
      },
    },
  };
}
