import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/IconName';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import type { DraftPhoto } from '@/state/drafts/Draft';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DraftThumbnail } from './DraftThumbnail';

const BADGES = {
  waiting: { icon: 'cloud-upload-outline', color: 'muted' },
  uploaded: { icon: 'check', color: 'success' },
  failed: { icon: 'alert-circle', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface PhotoTileProps {
  draftId: string;
  photo: DraftPhoto;
  index: number;
  onPress(): void;
}

/** A photo with its caption and the state of its upload. */
export function PhotoTile({ draftId, photo, index, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const status = useDraftValue(draftId, (_draft, { uploadingPhotoId, syncError }) => {
    if (photo.status === 'uploaded') return 'uploaded';
    if (uploadingPhotoId === photo.id) return 'uploading';
    return photo.status === 'refused' || (isOnline && syncError) ? 'failed' : 'waiting';
  });
  const isCaptionTooLong = (photo.caption ?? '').length > LIMITS.captionLength;
  const caption = isCaptionTooLong ? t('composer.photos.captionTooLong') : photo.caption?.trim();
  const label = [
    t('composer.photos.number', { number: index + 1 }),
    t(`composer.photos.${status}`),
    caption,
  ];
  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.photo}>
      <View style={styles.tile}>
        <DraftThumbnail draftId={draftId} photoId={photo.id} />
        <View style={styles.badge}>
          {status === 'uploading' ? (
            <ActivityIndicator size="small" color={colors.primary} />
          ) : (
            <Icon name={BADGES[status].icon} size={18} color={BADGES[status].color} />
          )}
        </View>
      </View>
      {caption ? (
        <AppText
          variant="caption"
          color={isCaptionTooLong ? 'danger' : 'muted'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  isLoading: boolean;
  onPress(): void;
}

export function AddPhotoTile({ icon, label, isLoading, onPress }: AddPhotoTileProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.tile, styles.dashed]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={26} color="primary" />
      )}
      <AppText variant="caption" color="primary" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { gap: SPACING.xs },
  tile: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  dashed: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
