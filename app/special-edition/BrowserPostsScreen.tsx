import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { BrowserPostCard } from '@/components/special-edition/BrowserPostCard';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useBrowserPosts } from '@/hooks/special-edition/useBrowserPosts';

function BrowserPosts({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useBrowserPosts(circle.id);
  const posts = state.data?.posts;
  if (!posts) return <LoadingState state={state} />;
  if (posts.length === 0) {
    return (
      <EmptyState
        icon="earth"
        title={t('specialEdition.browserPosts.emptyTitle')}
        message={t('specialEdition.browserPosts.emptyMessage')}
      >
        <Button
          label={t('specialEdition.panel.invite')}
          icon="account-plus-outline"
          onPress={() => navigation.navigate('Invite', { circleId: circle.id })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Hint icon="eye-outline" text={t('specialEdition.browserPosts.explanation')} />
      {posts.map((post) => (
        <BrowserPostCard key={post.id} circle={circle} post={post} />
      ))}
    </>
  );
}

export function BrowserPostsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const title = t('specialEdition.browserPosts.title');
  return (
    <CircleGate circleId={route.params.circleId} title={title} isForEditors>
      {({ circle }) => (
        <Screen header={<AppBar title={title} />}>
          <BrowserPosts circle={circle} />
        </Screen>
      )}
    </CircleGate>
  );
}
