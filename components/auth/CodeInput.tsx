import { SIGN_IN_CODE_LENGTH } from '@inkfold/core/contracts/auth';
import { useEffect } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';

const SHAKE_OFFSETS = [10, -10, 6, -6, 0];
const SHAKE_STEP_MS = 50;

interface CodeInputProps {
  label: string;
  code: string;
  /** The cells shake whenever this becomes a new error. */
  error: unknown;
  onChange(code: string): void;
}

/** One cell a digit, under a single invisible input, so that pasting and autofill work. */
export function CodeInput({ label, code, error, onChange }: CodeInputProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (error)
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS })),
        ),
      );
  }, [error, offset]);

  return (
    <View>
      <Animated.View aria-hidden style={[styles.cells, shakeStyle]}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.cell, index === code.length && styles.activeCell]}>
            <AppText maxFontSizeMultiplier={1.2} style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Animated.View>
      <TextInput
        aria-label={label}
        value={code}
        // No `maxLength`: it would cut a code that is pasted with a space.
        onChangeText={(text) =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  activeCell: { borderColor: colors.accent },
  digit: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  // iOS ignores touches on a view whose opacity is under 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
