import { PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';

const MIN_PERCENT = 80;
const MAX_PERCENT = 200;
const STEP_PERCENT = 10;
/** The sizes of body text at 100%. See `ScreenGeometry.textScale`. */
const BODY_SIZE = 15;
const LARGE_PRINT_BODY_SIZE = 24;

interface TextSizeSheetProps {
  isOpen: boolean;
  /** The paper itself is set in Large Print, so the personal switch has no effect. */
  isPaperLargePrint: boolean;
  onClose(): void;
}

export function TextSizeSheet({ isOpen, isPaperLargePrint, onClose }: TextSizeSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const deviceStore = useDeviceStore();
  const percent = Math.round(useDeviceState('textScale') * 100);
  const isLargePrint = useDeviceState('isLargePrint');
  const isLargeSample = isLargePrint || isPaperLargePrint;
  const sampleSize = ((isLargeSample ? LARGE_PRINT_BODY_SIZE : BODY_SIZE) * percent) / 100;
  const setPercent = (value: number) => deviceStore.setState({ textScale: value / 100 });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reader.textSize.title')} hasOwnGestures>
      <View aria-hidden style={[styles.sample, { backgroundColor: colors.page }]}>
        <AppText
          color="onPage"
          numberOfLines={1}
          style={{
            fontFamily: PAPER_STYLES[isLargeSample ? 'largePrint' : 'classic'].fonts.body,
            fontSize: sampleSize,
            lineHeight: 1.4 * sampleSize,
          }}
        >
          {t('reader.textSize.sample')}
        </AppText>
      </View>
      <Column gap="xs">
        <Row gap="sm">
          <IconButton
            icon="minus"
            color="primary"
            fill="tint"
            label={t('reader.textSize.smaller')}
            isDisabled={percent <= MIN_PERCENT}
            onPress={() => setPercent(percent - STEP_PERCENT)}
          />
          <Slider
            accessibilityLabel={t('reader.textSize.title')}
            value={percent}
            minimumValue={MIN_PERCENT}
            maximumValue={MAX_PERCENT}
            step={STEP_PERCENT}
            tapToSeek
            onValueChange={setPercent}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          <IconButton
            icon="plus"
            color="primary"
            fill="tint"
            label={t('reader.textSize.larger')}
            isDisabled={percent >= MAX_PERCENT}
            onPress={() => setPercent(percent + STEP_PERCENT)}
          />
        </Row>
        <AppText variant="label" color="muted" aria-live="polite" isCentered>
          {t('reader.textSize.percent', { percent })}
        </AppText>
      </Column>
      {isPaperLargePrint ? (
        <Hint icon="glasses" text={t('reader.textSize.paperIsLargePrint')} />
      ) : (
        <SwitchRow
          icon="glasses"
          title={t('common.styles.largePrint')}
          subtitle={t('reader.textSize.largePrintHint')}
          value={isLargePrint}
          onChange={(value) => deviceStore.setState({ isLargePrint: value })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
});
