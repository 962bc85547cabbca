import type { z } from 'zod/v4';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { clearUnsentTexts, type UnsentTextKey } from '@/state/participation/unsentTextStore';

import { useTextField, type TextFieldState } from '../ui/useTextField';

interface UnsentText {
  /** Undefined until the user changes the field. */
  text: string | undefined;
  setText(text: string): void;
  /** Also clears the texts under `key/`. */
  clearText(): void;
}

/** Keeps what the user enters under `key`, across a closed sheet and a restart. */
export function useUnsentText(key: UnsentTextKey): UnsentText {
  const { unsentTexts } = useSession();
  return {
    text: useStore(unsentTexts, (texts) => texts[key]),
    setText: (text) => unsentTexts.setState({ [key]: text }),
    clearText: () => clearUnsentTexts(unsentTexts, key),
  };
}

/** A `useTextField` that starts from the unsent text under `key`, else from `savedText`. Remount it when `key` changes. */
export function useUnsentTextField(
  key: UnsentTextKey,
  schema: z.ZodType<string>,
  savedText = '',
): TextFieldState {
  const unsent = useUnsentText(key);
  const field = useTextField(schema, unsent.text ?? savedText);

  function setText(text: string) {
    field.setText(text);
    // An undone edit is no unsent work, and must cause no reminder.
    if (text.trim() === savedText) unsent.clearText();
    else unsent.setText(text);
  }

  return { ...field, setText, inputProps: { ...field.inputProps, onChangeText: setText } };
}
