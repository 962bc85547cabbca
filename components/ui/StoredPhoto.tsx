import type { RenditionSize } from '@inkfold/core/contracts/media';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';
import { usePhoto } from '@/hooks/photos/usePhoto';

import { Icon } from './Icon';

interface StoredPhotoProps {
  circleId: string;
  photoKey: string;
  size?: RenditionSize;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail of an uploaded photo. By default it is cropped to fill its frame. */
export function StoredPhoto({
  circleId,
  photoKey,
  size = 520,
  contentFit = 'cover',
  style,
}: StoredPhotoProps) {
  const styles = useStyles();
  const { data, error } = usePhoto(circleId, photoKey, size);
  return (
    <View style={[styles.frame, style]}>
      {data?.status === 'available' ? (
        <Image
          source={data.uri}
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={photoKey}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        Boolean(data ?? error) && <Icon name="image-outline" size={20} color="onSheetMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sheetTint,
  },
}));
