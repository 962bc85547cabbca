import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';
import { useDraftPhotoUri } from '@/hooks/drafts/useDrafts';

import { Icon } from '../ui/Icon';

/** Fills its parent. */
export function DraftThumbnail({ draftId, photoId }: { draftId: string; photoId: string }) {
  const styles = useStyles();
  const { data: uri, error } = useDraftPhotoUri(draftId, photoId);
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      {uri ? <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} /> : null}
      {error ? <Icon name="image-off-outline" color="muted" /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
}));
