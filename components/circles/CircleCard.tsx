import type { Circle } from '@inkfold/core/documents/circle';
import { isPaused } from '@inkfold/core/time/rhythm';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCircleSummary } from '@/hooks/circles/useCircleSummary';
import { useOpenCircle } from '@/hooks/circles/useOpenCircle';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { CircleCover } from './CircleCover';

const COVER_WIDTH = 72;

export function CircleCard({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const openCircle = useOpenCircle();
  const summary = useCircleSummary()(circle);
  const { openIssue, latestIssue } = circle;

  function getStatus(): string {
    if (!openIssue)
      return t('circles.publishedOn', {
        date: formatter.formatInstantDate(latestIssue?.publishAt ?? now),
      });
    if (openIssue.publishAt <= now) return t('circles.printing');
    if (isPaused(circle, now)) return t('rhythm.pause.status');
    return t('circles.outIn', { duration: formatter.formatDuration(openIssue.publishAt - now) });
  }

  const status = getStatus();
  return (
    <Card>
      <Touchable label={`${circle.name}, ${summary}, ${status}`} onPress={() => openCircle(circle)}>
        <Row gap="lg">
          <CircleCover circle={circle} width={COVER_WIDTH} />
          <Column gap="xs" style={styles.texts}>
            <AppText variant="heading">{circle.name}</AppText>
            <AppText variant="small" color="muted">
              {summary}
            </AppText>
            {openIssue && !circle.isSpecialEdition && (
              <AppText variant="small" color="muted">
                {formatter.formatPublishTime(openIssue.publishAt, circle.timeZone)}
              </AppText>
            )}
            <Pill
              label={status}
              icon={circle.isSpecialEdition ? 'gift-outline' : 'clock-outline'}
            />
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Touchable>
      {latestIssue && !circle.isSpecialEdition && (
        <Button
          label={t('reader.readIssue', { number: latestIssue.number })}
          icon="book-open-page-variant-outline"
          variant="outline"
          isCompact
          onPress={() =>
            navigation.navigate('Reader', { circleId: circle.id, issueId: latestIssue.id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
