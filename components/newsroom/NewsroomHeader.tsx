import type { Circle } from '@inkfold/core/documents/circle';
import { canInviteMembers } from '@inkfold/core/invites/invitePermissions';
import { WEEK_MS } from '@inkfold/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useNow } from '@/hooks/ui/useNow';

import { CircleSwitcher } from '../circles/CircleSwitcher';
import { AppText } from '../ui/AppText';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
import { TabHeader } from '../ui/TabHeader';

function Countdown({ circle, publishAt }: { circle: Circle; publishAt: number }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const remainingMs = publishAt - useNow();
  const { isSpecialEdition, latestIssue, createdAt, timeZone } = circle;
  const scope = isSpecialEdition ? 'edition' : 'weekly';
  const startTime = latestIssue?.publishAt ?? createdAt;
  const totalMs = Math.max(isSpecialEdition ? 1 : WEEK_MS, publishAt - startTime);
  const isDue = remainingMs <= 0;
  const label = t(`newsroom.header.${scope}.${isDue ? 'printing' : 'countdown'}`, {
    number: (latestIssue?.number ?? 0) + 1,
  });
  const time = isSpecialEdition
    ? formatter.formatInstantDate(publishAt)
    : formatter.formatPublishTime(publishAt, timeZone);
  return (
    <>
      <Row gap="sm" isWrapping style={styles.countdown}>
        <AppText variant="small" color="onHeaderMuted" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        {!isDue && (
          <AppText variant="figure" color="onHeader" maxFontSizeMultiplier={1.3}>
            {formatter.formatDuration(remainingMs)}
          </AppText>
        )}
      </Row>
      <ProgressBar progress={1 - remainingMs / totalMs} label={label} trackColor="headerControl" />
      <Hint
        icon={isDue ? 'printer-outline' : 'lock-outline'}
        color="onHeaderMuted"
        maxFontSizeMultiplier={1.3}
        text={t(`newsroom.header.${scope}.${isDue ? 'closed' : 'secret'}`, { time })}
      />
    </>
  );
}

export function NewsroomHeader({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canInvite = canInviteMembers(circle, membership, useNow());
  const params = { circleId: circle.id };
  const actions = (
    <>
      {canInvite && (
        <IconButton
          icon="account-plus-outline"
          color="onHeader"
          label={t('newsroom.invite')}
          onPress={() => navigation.navigate('Invite', params)}
        />
      )}
      <IconButton
        icon="tune-variant"
        color="onHeader"
        label={t('newsroom.settings')}
        onPress={() => navigation.navigate('CircleSettings', params)}
      />
    </>
  );
  return (
    <TabHeader title={<CircleSwitcher circle={circle} />} actions={actions}>
      {circle.openIssue && <Countdown circle={circle} publishAt={circle.openIssue.publishAt} />}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
});
