import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useHeart } from '@/hooks/participation/useHeart';

interface HeartButtonProps {
  circleId: string;
  postId: string;
  /** The accent of the paper's style, which is not a theme colour. */
  color: string;
}

export function HeartButton({ circleId, postId, color }: HeartButtonProps) {
  const { t } = useTranslation();
  const { heart, toggleHeart } = useHeart(circleId, postId);
  return (
    <Touchable
      label={t('participation.heart.send')}
      role="checkbox"
      aria-checked={heart !== undefined}
      onPress={toggleHeart}
      style={styles.button}
    >
      <Icon name={heart ? 'heart' : 'heart-outline'} size={22} customColor={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
