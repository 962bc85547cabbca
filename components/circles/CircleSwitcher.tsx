import type { Circle } from '@inkfold/core/documents/circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { useCircles } from '@/hooks/circles/useCircles';
import { useCircleSummary } from '@/hooks/circles/useCircleSummary';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { CircleCover } from './CircleCover';

const COVER_WIDTH = 40;

/** The selected circle's name in a tab's header. With several circles, it opens a chooser. */
export function CircleSwitcher({
  circle,
  variant = 'title',
}: {
  circle: Circle;
  variant?: 'title' | 'body';
}) {
  const { t } = useTranslation();
  const { selection } = useSession();
  const getSummary = useCircleSummary();
  const circles = useCircles().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const color = variant === 'title' ? 'onHeader' : 'onHeaderMuted';

  function selectCircle(circleId: string) {
    setIsOpen(false);
    selection.setState({ circleId });
  }

  const name = (
    <AppText
      variant={variant}
      color={color}
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
    >
      {circle.name}
    </AppText>
  );
  if (circles.length < 2) return name;
  return (
    <>
      <Touchable
        label={t('circles.switchLabel', { name: circle.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.name}>{name}</View>
        <Icon name="chevron-down" size={22} color={color} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('circles.switch')}>
        <View role="radiogroup">
          {circles.map(({ circle: option }) => (
            <ListRow
              key={option.id}
              title={option.name}
              subtitle={getSummary(option)}
              leading={<CircleCover circle={option} width={COVER_WIDTH} />}
              isSelected={option.id === circle.id}
              onPress={() => selectCircle(option.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
