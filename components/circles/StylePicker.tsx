import { paperStyleIdSchema, type PaperStyleId } from '@inkfold/core/primitives';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { StylePreview } from './StylePreview';

const BORDER_WIDTH = 2;
const THREE_COLUMN_WIDTH = 520;

interface StylePickerProps {
  title: string;
  accentColor?: string | null;
  value: PaperStyleId;
  isAllowed(styleId: PaperStyleId): boolean;
  onChange(styleId: PaperStyleId): void;
  /** The user chose a style that the plan does not include. */
  onLockedPress(): void;
}

/** Every style as a miniature with the user's own title, the available ones first. */
export function StylePicker({
  title,
  accentColor,
  value,
  isAllowed,
  onChange,
  onLockedPress,
}: StylePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [gridWidth, setGridWidth] = useState(288);
  const columnCount = gridWidth >= THREE_COLUMN_WIDTH ? 3 : 2;
  const tileWidth = Math.floor((gridWidth - SPACING.md * (columnCount - 1)) / columnCount);
  const styleIds = [...paperStyleIdSchema.options].sort(
    (first, second) => Number(isAllowed(second)) - Number(isAllowed(first)),
  );

  return (
    <View
      role="radiogroup"
      style={styles.grid}
      onLayout={(event) => setGridWidth(event.nativeEvent.layout.width || gridWidth)}
    >
      {styleIds.map((styleId) => {
        const name = t(`common.styles.${styleId}`);
        const isLocked = !isAllowed(styleId);
        return (
          <Touchable
            key={styleId}
            role="radio"
            label={isLocked ? `${name}, ${t('circles.form.paidStyle')}` : name}
            aria-checked={styleId === value}
            onPress={() => (isLocked ? onLockedPress() : onChange(styleId))}
            style={[styles.tile, { width: tileWidth }, styleId === value && styles.selected]}
          >
            <View>
              <StylePreview
                title={title}
                styleId={styleId}
                accentColor={accentColor}
                width={tileWidth - 2 * (SPACING.md + BORDER_WIDTH)}
              />
              {isLocked && (
                <Row style={styles.lock}>
                  <Pill label={t('circles.form.paidStyle')} icon="lock-outline" />
                </Row>
              )}
            </View>
            <Row gap="xs" isWrapping style={styles.caption}>
              <AppText variant="label">{name}</AppText>
              {styleId === value && <Icon name="check-circle" size={20} color="accent" />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  lock: { position: 'absolute', left: 0, right: 0, bottom: SPACING.sm, justifyContent: 'center' },
  caption: { justifyContent: 'space-between' },
}));
