import type { Circle } from '@inkfold/core/documents/circle';
import { isServerWrittenKind, POST_KINDS } from '@inkfold/core/posts/postKinds';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { DraftListItem } from '@/hooks/drafts/useDrafts';
import { usePostStatusPill } from '@/hooks/drafts/usePostStatusPill';

import { DraftNotice } from '../composer/DraftNotice';
import { DraftThumbnail } from '../composer/DraftThumbnail';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { PostActions } from './PostActions';

interface PostCardProps {
  item: DraftListItem;
  circle: Circle;
  /** False while the composer covers the Newsroom, where the notice is shown instead. */
  hasNotice: boolean;
}

export function PostCard({ item, circle, hasNotice }: PostCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pill = usePostStatusPill(item, circle);
  const { id, fields, photos } = item.draft;
  const title = getPostTitle(fields, circle.language) || t(`composer.kinds.${fields.kind}`);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const editPost = () => navigation.navigate('WritePost', { circleId: circle.id, draftId: id });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={`${title}, ${pill.label}`}
          onPress={isServerWrittenKind(fields.kind) ? openSheet : editPost}
          style={styles.summary}
        >
          <View style={styles.thumbnail}>
            {photos[0] ? (
              <DraftThumbnail draftId={id} photoId={photos[0].id} />
            ) : (
              <Icon name={POST_KINDS[fields.kind].icon} size={28} color="primary" />
            )}
          </View>
          <Column gap="xs" style={styles.texts}>
            <AppText variant="subheading" numberOfLines={2}>
              {title}
            </AppText>
            <Pill {...pill} />
          </Column>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          color="muted"
          label={t('newsroom.options', { title })}
          onPress={openSheet}
        />
      </View>
      {hasNotice && <DraftNotice draftId={id} />}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        <PostActions draft={item.draft} onEdit={editPost} onDone={closeSheet} />
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.sm + 2, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  texts: { flex: 1 },
}));
