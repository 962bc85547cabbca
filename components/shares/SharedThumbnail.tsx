import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useShareInbox } from '@/context/ShareInboxContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';

/** A photo of the share inbox, cropped to fill its frame. */
export function SharedThumbnail({
  photoId,
  style,
}: {
  photoId: string;
  style: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const inbox = useShareInbox();
  const { data: uri } = useAsyncData(['sharedPhoto', photoId], () => inbox.getPhotoUri(photoId));
  return (
    <View style={[styles.frame, style]}>
      {uri ? <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.tint },
}));
