import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useCircleSummary } from '@/hooks/circles/useCircleSummary';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { StylePreview } from '../circles/StylePreview';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';

export function CircleSummaryCard({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const { formatPublishTime } = useFormatter();
  const getSummary = useCircleSummary();
  const { openIssue, timeZone } = circle;
  return (
    <Card>
      <Row gap="lg">
        <StylePreview
          title={circle.name}
          styleId={circle.style}
          accentColor={circle.accentColor}
          width={84}
          isSpecialEdition={circle.isSpecialEdition}
        />
        <Column gap="xs" style={styles.texts}>
          <AppText variant="heading" role="heading">
            {circle.name}
          </AppText>
          <AppText variant="small" color="muted">
            {getSummary(circle)}
          </AppText>
          {openIssue && !circle.isSpecialEdition && (
            <AppText variant="small" color="muted">
              {t('circles.next', { time: formatPublishTime(openIssue.publishAt, timeZone) })}
            </AppText>
          )}
          <Pill label={t(`common.roles.${membership.role}`)} icon="fountain-pen-tip" />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
