import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { BrowserPostCard } from '@/components/special-edition/BrowserPostCard';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen, useContentStyle } from '@/components/ui/Screen';
import { useBrowserPosts } from '@/hooks/special-edition/useBrowserPosts';

function BrowserPosts({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useBrowserPosts(circle.id);
  const posts = state.data?.posts;
  const contentStyle = useContentStyle();
  const emptyState = (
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
  return (
    <FlashList
      data={posts ?? []}
      keyExtractor={(post) => post.id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        posts?.length ? (
          <Hint icon="eye-outline" text={t('specialEdition.browserPosts.explanation')} />
        ) : null
      }
      // The key keeps a recycled cell from showing another post's pending request.
      renderItem={({ item }) => <BrowserPostCard key={item.id} circle={circle} post={item} />}
      ListEmptyComponent={posts ? emptyState : <LoadingState state={state} />}
    />
  );
}

export function BrowserPostsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const title = t('specialEdition.browserPosts.title');
  return (
    <CircleGate circleId={route.params.circleId} title={title} isForEditors>
      {({ circle }) => (
        <Screen header={<AppBar title={title} />} isScrollDisabled>
          <BrowserPosts circle={circle} />
        </Screen>
      )}
    </CircleGate>
  );
}
