import type { Circle } from '@inkfold/core/documents/circle';
import { hexColorSchema } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACCENT_SWATCHES } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useAction } from '@/hooks/data/useAction';
import { useTextField } from '@/hooks/ui/useTextField';

import { StylePreview } from '../circles/StylePreview';
import { AppText } from '../ui/AppText';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SheetRow } from '../ui/SheetRow';
import { Row } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const PREVIEW_WIDTH = 96;
/** Six swatches fill a row. */
const SWATCH_CELL_WIDTH = '16.6%';

interface SwatchesProps {
  selectedColor: string | undefined;
  onSelect(color: string): void;
}

function Swatches({ selectedColor, onSelect }: SwatchesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.swatches}>
      {ACCENT_SWATCHES.map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`circleSettings.color.names.${name}`)}
          aria-checked={color === selectedColor}
          style={styles.cell}
          onPress={() => onSelect(color)}
        >
          <View style={[styles.ring, color === selectedColor && styles.selectedRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function AccentColorForm({ circle, onSaved }: { circle: Circle; onSaved(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateCircle = useUpdateCircle(circle.id);
  const invalidMessage = t('circleSettings.color.invalidCode');
  const field = useTextField(hexColorSchema, circle.accentColor ?? '', invalidMessage);
  const selectedColor = hexColorSchema.safeParse(field.text).data;
  const saving = useAction(async () => {
    const accentColor = field.validate();
    if (accentColor === null) return;
    await updateCircle({ accentColor });
    onSaved();
  });
  const reset = useAction(() => updateCircle({ accentColor: null }).then(onSaved));

  return (
    <>
      <Row gap="lg">
        <StylePreview
          title={circle.name}
          styleId={circle.style}
          accentColor={selectedColor}
          width={PREVIEW_WIDTH}
        />
        <AppText color="muted" style={styles.message}>
          {t('circleSettings.color.message')}
        </AppText>
      </Row>
      <Swatches selectedColor={selectedColor} onSelect={field.setText} />
      <TextField
        {...field.inputProps}
        label={t('circleSettings.color.code')}
        placeholder="#RRGGBB"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => saving.run()}
      />
      <ErrorBanner error={saving.error ?? reset.error} />
      <Button label={t('common.save')} isLoading={saving.isPending} onPress={saving.run} />
      {circle.accentColor ? (
        <Button
          label={t('circleSettings.color.reset')}
          variant="plain"
          isLoading={reset.isPending}
          onPress={reset.run}
        />
      ) : null}
    </>
  );
}

export function AccentColorRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const { kind, accentColor } = circle;
  const swatch = ACCENT_SWATCHES.find(({ color }) => color === accentColor);
  const colorName = swatch ? t(`circleSettings.color.names.${swatch.name}`) : accentColor;
  return (
    <SheetRow
      title={t(`circleSettings.color.titles.${kind === 'club' ? 'club' : 'company'}`)}
      subtitle={colorName ?? t('circleSettings.color.off')}
      icon="format-color-fill"
    >
      {(closeSheet) => <AccentColorForm circle={circle} onSaved={closeSheet} />}
    </SheetRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { flex: 1 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { width: SWATCH_CELL_WIDTH, alignItems: 'center' },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.inputBorder },
}));
