import { createRandom } from '@inkfold/core/random';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { AppText } from './AppText';

/** The initial of `name`, on a colour that is stable for `userId`. */
export function Avatar({
  userId,
  name,
  size = 40,
}: {
  userId: string;
  name: string;
  size?: number;
}) {
  const backgroundColor = AVATAR_COLORS[Math.floor(createRandom(userId)() * AVATAR_COLORS.length)];
  const [initial = ''] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="strong"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
