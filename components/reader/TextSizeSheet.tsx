import type { PaperStyleId } from '@inkfold/core/primitives';
import { SCREEN_BODY_SIZES } from '@inkfold/core/typesetting/LayoutContext';
import {
  listTextSizePercents,
  TEXT_SIZE_PERCENTS,
} from '@inkfold/core/typesetting/listTextSizePercents';
import { PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useColors } from '@/context/ThemeContext';
import type { ViewSize } from '@/hooks/ui/useViewSize';

import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';

const { min: MIN_PERCENT, max: MAX_PERCENT, step: STEP_PERCENT } = TEXT_SIZE_PERCENTS;

interface TextSizeSheetProps {
  isOpen: boolean;
  paperStyle: PaperStyleId;
  /** Limits the text size. Null until the reader has been measured. */
  pageSize: ViewSize | null;
  onClose(): void;
}

export function TextSizeSheet({ isOpen, paperStyle, pageSize, onClose }: TextSizeSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const deviceStore = useDeviceStore();
  const { fontScale } = useWindowDimensions();
  const isLargePrint = useDeviceState('isLargePrint');
  const isPaperLargePrint = paperStyle === 'largePrint';
  const isLargeSample = isLargePrint || isPaperLargePrint;
  const percents =
    pageSize && listTextSizePercents(pageSize, isLargePrint ? 'largePrint' : paperStyle, fontScale);
  const maxPercent = percents?.at(-1) ?? MAX_PERCENT;
  const percent = Math.min(maxPercent, Math.round(useDeviceState('textScale') * 100));
  const sampleSize = (SCREEN_BODY_SIZES[isLargeSample ? 'largePrint' : 'regular'] * percent) / 100;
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
            maximumValue={maxPercent}
            disabled={maxPercent === MIN_PERCENT}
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
            isDisabled={percent >= maxPercent}
            onPress={() => setPercent(percent + STEP_PERCENT)}
          />
        </Row>
        <AppText variant="label" color="muted" aria-live="polite" isCentered>
          {t('common.percent', { percent })}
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
