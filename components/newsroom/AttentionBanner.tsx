import type { Circle } from '@inkfold/core/documents/circle';
import { DAY_MS } from '@inkfold/core/time/durations';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { DraftListItem } from '@/hooks/drafts/useDrafts';
import { useOpenPost } from '@/hooks/drafts/useOpenPost';
import { useNow } from '@/hooks/ui/useNow';
import { needsAttention } from '@/state/drafts/getPostStatus';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Counts the posts that need the user, or else the drafts that are about to miss the issue. It opens the first. */
export function AttentionBanner({ items, circle }: { items: DraftListItem[]; circle: Circle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPost = useOpenPost();
  const now = useNow();
  if (!circle.openIssue) return null;

  const blockedItems = items.filter(({ status }) => needsAttention(status));
  const remainingMs = circle.openIssue.publishAt - now;
  const isDue = remainingMs > 0 && remainingMs <= DAY_MS;
  const dueItems = items.filter(({ status }) => isDue && status.name === 'draft');
  const firstItem = blockedItems[0] ?? dueItems[0];
  if (!firstItem) return null;

  const [icon, message]: [IconName, string] =
    blockedItems.length > 0
      ? ['alert-outline', t('newsroom.attention', { count: blockedItems.length })]
      : ['clock-alert-outline', t('newsroom.draftsDue', { count: dueItems.length })];
  return (
    <Touchable label={message} onPress={() => openPost(firstItem.draft)} style={styles.banner}>
      <Icon name={icon} size={20} color="warning" />
      <AppText variant="small" color="warning" style={styles.message}>
        {message}
      </AppText>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
}));
