import type { Language } from '@inkfold/core/primitives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';

import { PuzzleKey } from './PuzzleKey';

const KEY_ROWS: Record<Language, [string, string, string]> = {
  en: ['QWERTYUIOP', 'ASDFGHJKL', 'ZXCVBNM'],
  de: ['QWERTZUIOP', 'ASDFGHJKL', 'YXCVBNM'],
};

interface LetterKeyboardProps {
  language: Language;
  onLetter(letter: string): void;
  onDelete(): void;
  /** A key at the start of the bottom row. */
  extraKey?: ReactNode;
}

/** The app's own keys: the system keyboard would cover the grid and autocorrect the answers. */
export function LetterKeyboard({ language, onLetter, onDelete, extraKey }: LetterKeyboardProps) {
  const { t } = useTranslation();
  const [topRow, middleRow, bottomRow] = KEY_ROWS[language];
  const renderKeys = (letters: string) =>
    [...letters].map((letter) => (
      <PuzzleKey key={letter} label={letter} onPress={() => onLetter(letter)} />
    ));
  return (
    <Column gap="xs">
      <Row gap="xs">{renderKeys(topRow)}</Row>
      <Row gap="xs" style={styles.middleRow}>
        {renderKeys(middleRow)}
      </Row>
      <Row gap="xs">
        <Row style={styles.wideKey}>{extraKey}</Row>
        {renderKeys(bottomRow)}
        <PuzzleKey
          label={t('puzzles.crossword.deleteLetter')}
          icon="backspace-outline"
          isDimmed
          onPress={onDelete}
          style={styles.wideKey}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  middleRow: { paddingHorizontal: '5%' },
  wideKey: { flex: 1.5 },
});
