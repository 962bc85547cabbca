import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { arePhotosExpired } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { redactCover } from '@/state/participation/redactCover';

import { IssueCover } from '../circles/IssueCover';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface ArchiveTileProps {
  circle: Circle;
  issue: Issue;
  width: number;
  now: number;
  isNew: boolean;
  isSaved: boolean;
}

export function ArchiveTile({ circle, issue, width, now, isNew, isSaved }: ArchiveTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDayMonth } = useFormatter();
  const hiddenItems = useHiddenItems(circle.id);
  const { cover } = issue;
  if (!cover) return null;

  const name = circle.isSpecialEdition
    ? t('circles.specialEdition')
    : t('common.issueNumber', { number: issue.number });
  const isThisYear = cover.date.startsWith(String(new Date(now).getFullYear()));
  const date = isThisYear ? formatDayMonth(cover.date) : formatDate(cover.date);
  const labelParts = [
    name,
    date,
    redactCover(cover, hiddenItems).headline,
    isNew && t('archive.new'),
    isSaved && t('reader.savedOffline'),
  ];
  const photo = arePhotosExpired(circle, issue.publishAt, now) ? null : cover.photo;
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Reader', { circleId: circle.id, issueId: issue.id })}
      style={[styles.tile, { width }]}
    >
      <IssueCover circleId={circle.id} cover={{ ...cover, photo }} width={width} />
      <View>
        <Row gap="xs" isWrapping style={styles.caption}>
          <AppText variant="strong">{name}</AppText>
          {isNew && <Pill tone="warning" label={t('archive.new')} />}
          {isSaved && <Icon name="check-circle-outline" size={20} color="muted" />}
        </Row>
        <AppText variant="small" color="muted">
          {date}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', gap: SPACING.sm, paddingBottom: SPACING.xl },
  caption: { minHeight: 26, justifyContent: 'space-between' },
});
