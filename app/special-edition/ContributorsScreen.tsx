import type { Contributor } from '@inkfold/core/contracts/specialEditions';
import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { RowGroup, Section } from '@/components/ui/Section';
import { useContributors } from '@/hooks/special-edition/useContributors';

function ContributorGroup({ title, contributors }: { title: string; contributors: Contributor[] }) {
  const { t } = useTranslation();
  if (contributors.length === 0) return null;
  const sortedContributors = [...contributors].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
  return (
    <Section title={title}>
      <RowGroup>
        {sortedContributors.map(({ userId, displayName, postCount: count }) => (
          <ListRow
            key={userId}
            leading={<Avatar userId={userId} name={displayName} />}
            title={displayName}
            subtitle={count > 0 ? t('specialEdition.contributors.postCount', { count }) : undefined}
            trailing={count > 0 && <Icon name="check-circle" color="success" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ContributorList({ contributors }: { contributors: Contributor[] }) {
  const { t } = useTranslation();
  const writers = contributors.filter(({ postCount }) => postCount > 0);
  const others = contributors.filter(({ postCount }) => postCount === 0);
  const summary = t('specialEdition.contributors.summary', {
    writerCount: writers.length,
    totalCount: contributors.length,
  });
  return (
    <>
      <Card>
        <AppText variant="title">{summary}</AppText>
        <ProgressBar progress={writers.length / contributors.length} label={summary} />
        <Hint icon="lock-outline" text={t('specialEdition.contributors.secret')} />
      </Card>
      <ContributorGroup title={t('specialEdition.contributors.written')} contributors={writers} />
      <ContributorGroup title={t('specialEdition.contributors.waiting')} contributors={others} />
    </>
  );
}

function Contributors({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contributors = useContributors(circle);
  const inviteButton = (
    <Button
      label={t('specialEdition.panel.invite')}
      icon="account-plus-outline"
      onPress={() => navigation.navigate('Invite', { circleId: circle.id })}
    />
  );
  return (
    <Screen
      header={<AppBar title={t('specialEdition.contributors.title')} />}
      footer={circle.openIssue && inviteButton}
    >
      {contributors.data ? (
        <ContributorList contributors={contributors.data} />
      ) : (
        <LoadingState state={contributors} />
      )}
    </Screen>
  );
}

export function ContributorsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  return (
    <CircleGate
      circleId={route.params.circleId}
      title={t('specialEdition.contributors.title')}
      isForEditors
    >
      {({ circle }) => <Contributors circle={circle} />}
    </CircleGate>
  );
}
