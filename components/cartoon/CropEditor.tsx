import { dragCrop, MAX_ZOOM, type Crop, type PhotoSize } from '@inkfold/core/cartoon/panel';
import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

/** For people who cannot drag. A step is a tenth of the frame. */
const MOVE_BUTTONS = [
  { direction: 'left', icon: 'arrow-left', dx: -0.1, dy: 0 },
  { direction: 'up', icon: 'arrow-up', dx: 0, dy: -0.1 },
  { direction: 'down', icon: 'arrow-down', dx: 0, dy: 0.1 },
  { direction: 'right', icon: 'arrow-right', dx: 0.1, dy: 0 },
] as const;

interface CropEditorProps {
  photoUri: string | undefined;
  initialCrop: Crop;
  onDone(crop: Crop): void;
}

export function CropEditor({ photoUri, initialCrop, onDone }: CropEditorProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const window = useWindowDimensions();
  const side = Math.min(
    Math.min(window.width, MAX_CONTENT_WIDTH) - 2 * SPACING.xl,
    window.height * 0.4,
  );
  const [crop, setCrop] = useState(initialCrop);
  const [photoSize, setPhotoSize] = useState<PhotoSize>({ width: 1, height: 1 });

  function movePhoto(dx: number, dy: number) {
    setCrop((current) => dragCrop(photoSize, current, dx, dy));
  }

  function scalePhoto(factor: number) {
    setCrop((current) => ({
      ...current,
      zoom: clamp(current.zoom * factor, 1, MAX_ZOOM),
    }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => movePhoto(changeX / side, changeY / side)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => scalePhoto(scaleChange)),
  );

  const scale = (side * crop.zoom) / Math.min(photoSize.width, photoSize.height);
  const width = photoSize.width * scale;
  const height = photoSize.height * scale;
  return (
    <Column>
      <GestureDetector gesture={gesture}>
        <View style={[styles.frame, { width: side, height: side, backgroundColor: colors.tint }]}>
          <Image
            source={photoUri}
            cachePolicy="memory"
            allowDownscaling={false}
            pointerEvents="none"
            onLoad={({ source }) => setPhotoSize(source)}
            style={{
              position: 'absolute',
              width,
              height,
              left: (side - width) * crop.x,
              top: (side - height) * crop.y,
            }}
          />
        </View>
      </GestureDetector>
      <Hint icon="gesture-swipe" text={t('cartoon.crop.hint')} isCentered />
      <Row gap="sm">
        <Icon name="magnify-minus-outline" color="muted" />
        <Slider
          accessibilityLabel={t('cartoon.crop.zoom')}
          minimumValue={1}
          maximumValue={MAX_ZOOM}
          value={crop.zoom}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
          onValueChange={(zoom) => setCrop((current) => ({ ...current, zoom }))}
        />
        <Icon name="magnify-plus-outline" color="muted" />
      </Row>
      <Row style={styles.moveButtons}>
        {MOVE_BUTTONS.map(({ direction, icon, dx, dy }) => (
          <IconButton
            key={direction}
            icon={icon}
            color="primary"
            fill="tint"
            label={t(`cartoon.crop.${direction}`)}
            onPress={() => movePhoto(dx, dy)}
          />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={() => onDone(crop)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.xs },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  moveButtons: { justifyContent: 'center' },
});
