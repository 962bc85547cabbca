import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ReaderNoticeProps {
  icon: IconName;
  message: string;
  onPress?(): void;
}

/** A slim strip above the page. */
export function ReaderNotice({ icon, message, onPress }: ReaderNoticeProps) {
  const style = [styles.strip, { backgroundColor: useColors().warningTint }];
  const content = (
    <>
      <Icon name={icon} size={18} color="warning" />
      <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.4}>
        {message}
      </AppText>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={message} onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-right" size={18} color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  pressable: { minHeight: MIN_TARGET_SIZE },
});
