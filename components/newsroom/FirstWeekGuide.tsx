import { canInviteMembers } from '@inkfold/core/invites/invitePermissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useNow } from '@/hooks/ui/useNow';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

interface Step {
  name: 'invite' | 'write' | 'read';
  isDone: boolean;
  open(): void;
}

function StepMarker({
  number,
  isDone,
  isNext,
}: {
  number: number;
  isDone: boolean;
  isNext: boolean;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, isDone && styles.done, isNext && styles.next]}>
      {isDone ? (
        <Icon name="check" size={20} color="success" />
      ) : (
        <AppText variant="strong" color={isNext ? 'onAccent' : 'primary'} allowFontScaling={false}>
          {number}
        </AppText>
      )}
    </View>
  );
}

/** Leads from inviting to the first post, until the first issue is published. */
export function FirstWeekGuide({ circle, membership, hasPost }: OwnCircle & { hasPost: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canInvite = canInviteMembers(circle, membership, useNow());
  const params = { circleId: circle.id };
  const allSteps: Step[] = [
    {
      name: 'invite',
      isDone: circle.memberCount > 1,
      open: () => navigation.navigate('Invite', params),
    },
    { name: 'write', isDone: hasPost, open: () => navigation.navigate('WritePost', params) },
    { name: 'read', isDone: false, open: () => navigation.navigate('SampleIssue') },
  ];
  const steps = allSteps.filter(({ name }) => name !== 'invite' || canInvite);
  const nextIndex = steps.findIndex(({ isDone }) => !isDone);

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="overline" color="muted">
          {t('newsroom.guide.kicker')}
        </AppText>
        <AppText variant="heading" role="heading">
          {t('newsroom.guide.title')}
        </AppText>
      </Column>
      <View>
        {steps.map(({ name, isDone, open }, index) => (
          <ListRow
            key={name}
            leading={<StepMarker number={index + 1} isDone={isDone} isNext={index === nextIndex} />}
            title={t(`newsroom.guide.${name}.title`)}
            subtitle={t(
              isDone && name !== 'read'
                ? `newsroom.guide.${name}.done`
                : `newsroom.guide.${name}.hint`,
              { memberCount: circle.memberCount },
            )}
            onPress={open}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  done: { backgroundColor: colors.successTint },
  next: { backgroundColor: colors.accent },
}));
