import type { Circle } from '@inkfold/core/documents/circle';
import { POST_KINDS } from '@inkfold/core/posts/postKinds';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/IconName';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import type { PostStatus } from '@/state/drafts/getPostStatus';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { LandscapeIllustration } from '../circles/LandscapeIllustration';
import { MiniaturePaper } from '../circles/MiniaturePaper';
import { Icon } from '../ui/Icon';
import { DraftThumbnail } from './DraftThumbnail';

const COVER_WIDTH = 168;
const BADGE_SIZE = 56;

interface DraftCoverProps {
  draftId: string;
  circle: Circle;
  badgeIcon: IconName;
}

/** The paper in miniature, with the draft's headline and first photo. */
export function DraftCover({ draftId, circle, badgeIcon }: DraftCoverProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fields = useDraftValue(draftId, (draft) => draft.fields);
  const photoId = useDraftValue(draftId, ({ photos }) => photos[0]?.id);
  return (
    <View style={styles.cover}>
      <MiniaturePaper
        title={circle.name}
        styleId={circle.style}
        accentColor={circle.accentColor}
        headline={
          getPostTitle(fields, circle.language) ||
          t(`composer.kinds.${fields.kind}`, { context: getIntervalContext(circle) })
        }
        width={COVER_WIDTH}
        picture={
          photoId ? (
            <DraftThumbnail draftId={draftId} photoId={photoId} />
          ) : (
            <LandscapeIllustration styleId={circle.style} accentColor={circle.accentColor} />
          )
        }
      />
      <View style={styles.badge}>
        <Icon name={badgeIcon} size={30} color="onAccent" />
      </View>
    </View>
  );
}

interface QuietMarkProps {
  draftId: string;
  icon: IconName;
  status: PostStatus;
}

/** Replaces the cover of a sensitive post. Only the author's own choice of kind shows the candle. */
export function QuietMark({ draftId, icon, status }: QuietMarkProps) {
  const styles = useStyles();
  const isSerious = useDraftValue(draftId, ({ fields }) => fields.kind === 'serious');
  const name = isSerious && status.delivery === 'synced' ? POST_KINDS.serious.icon : icon;
  return (
    <View style={styles.quietMark}>
      <Icon name={name} size={32} color="muted" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignSelf: 'center', marginVertical: SPACING.lg, transform: [{ rotate: '-4deg' }] },
  quietMark: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  badge: {
    position: 'absolute',
    right: -SPACING.xl,
    bottom: -SPACING.md,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.paper,
  },
}));
