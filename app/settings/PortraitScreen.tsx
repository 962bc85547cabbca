import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/circles/MemberAvatar';
import { PortraitEditor } from '@/components/portraits/PortraitEditor';
import { AppBar } from '@/components/ui/AppBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { RowGroup, Section } from '@/components/ui/Section';
import { useCircles, type OwnCircle } from '@/hooks/circles/useCircles';

function CircleRows({ ownCircles }: { ownCircles: OwnCircle[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('portraits.papers')}>
      <RowGroup>
        {ownCircles.map(({ circle, membership }) => (
          <ListRow
            key={circle.id}
            title={circle.name}
            subtitle={t(
              membership.portrait ? 'portraits.withPortrait' : 'portraits.withoutPortrait',
            )}
            leading={<MemberAvatar member={membership} />}
            onPress={() =>
              navigation.dispatch(StackActions.push('Portrait', { circleId: circle.id }))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Portraits({ ownCircles }: { ownCircles: OwnCircle[] }) {
  const { t } = useTranslation();
  const [first, second] = ownCircles;
  if (!first) {
    return (
      <EmptyState
        icon="account-circle-outline"
        title={t('portraits.noCircles.title')}
        message={t('portraits.noCircles.message')}
      />
    );
  }
  return (
    <>
      <PortraitEditor
        memberships={ownCircles.map(({ membership }) => membership)}
        message={
          second
            ? t('portraits.inAllCircles')
            : t('portraits.inCircle', { name: first.circle.name })
        }
      />
      {second && <CircleRows ownCircles={ownCircles} />}
      <Hint icon="lock-outline" text={t('portraits.hint')} />
    </>
  );
}

/** The user's portrait in one circle, or without `circleId` in all of them. */
export function PortraitScreen({ route }: StaticScreenProps<{ circleId?: string }>) {
  const { t } = useTranslation();
  const { circleId } = route.params;
  const circles = useCircles();
  const ownCircles = circles.data?.filter(({ circle }) => !circleId || circle.id === circleId);
  return (
    <Screen header={<AppBar title={t('portraits.title')} />}>
      {ownCircles ? <Portraits ownCircles={ownCircles} /> : <LoadingState state={circles} />}
    </Screen>
  );
}
