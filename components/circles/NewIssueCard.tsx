import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useSession } from '@/context/SessionContext';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { IssueCover } from './IssueCover';
import { MemberAvatars } from './MemberAvatars';

const UNFOLD_MS = 700;
const MAX_COVER_WIDTH = 132;
const MAX_LARGE_NAME_LENGTH = 16;

interface NewIssueCardProps {
  circle: Circle;
  issue: NonNullable<Circle['latestIssue']>;
}

/** A circle whose latest issue the user has not opened. Its cover unfolds when the card appears. */
export function NewIssueCard({ circle, issue }: NewIssueCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selection } = useSession();
  const { formatPublishTime } = useFormatter();
  const coverWidth = Math.min(MAX_COVER_WIDTH, useWindowDimensions().width * 0.32);
  const issueName = circle.isSpecialEdition
    ? t('circles.specialEdition')
    : t('common.issueNumber', { number: issue.number });

  const foldAngle = useSharedValue(88);
  const unfoldStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 600 }, { rotateY: `${foldAngle.get()}deg` }],
  }));
  useEffect(() => {
    foldAngle.set(withTiming(0, { duration: UNFOLD_MS }));
    void Haptics.selectionAsync();
  }, [foldAngle]);

  function openIssue() {
    selection.setState({ circleId: circle.id });
    navigation.navigate('Reader', { circleId: circle.id, issueId: issue.id });
  }

  return (
    <Card>
      <Row gap="lg" style={styles.row}>
        <Touchable label={`${circle.name}, ${issueName}`} onPress={openIssue}>
          <Animated.View style={[styles.cover, unfoldStyle]}>
            <IssueCover circleId={circle.id} cover={issue.cover} width={coverWidth} />
          </Animated.View>
        </Touchable>
        <Column gap="sm" style={styles.details}>
          <Pill tone="warning" label={t('circles.new', { number: issueName })} />
          <AppText
            variant={circle.name.length > MAX_LARGE_NAME_LENGTH ? 'subheading' : 'title'}
            maxFontSizeMultiplier={1.4}
          >
            {circle.name}
          </AppText>
          <MemberAvatars circle={circle} />
          {circle.openIssue && (
            <AppText variant="small" color="muted">
              {t('circles.next', {
                time: formatPublishTime(circle.openIssue.publishAt, circle.timeZone),
              })}
            </AppText>
          )}
          <Button
            label={t('circles.readNow')}
            isCompact
            onPress={openIssue}
            style={styles.button}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  cover: { transformOrigin: 'left' },
  details: { flex: 1 },
  button: { marginTop: 'auto' },
});
