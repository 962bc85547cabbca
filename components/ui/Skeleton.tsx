import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: DimensionValue;
}) {
  const backgroundColor = useColors().border;
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, backgroundColor, borderRadius: RADIUS.sm }, pulseStyle]}
    />
  );
}

/** Cards with a thumbnail and two lines. */
export function CardListSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={64} height={64} />
            <Column gap="sm" style={{ flex: 1 }}>
              <Skeleton width="70%" height={18} />
              <Skeleton width="45%" height={14} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
