import type { Circle } from '@inkfold/core/documents/circle';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DraftListItem } from '@/hooks/drafts/useDrafts';
import type { CartoonDraft } from '@/state/cartoon/CartoonDraft';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { UnfinishedCartoonCard } from '../cartoon/UnfinishedCartoonCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { PostCard } from './PostCard';

function NoPostsCard({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = circle.isSpecialEdition ? 'edition' : 'weekly';
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading">
          {t(`newsroom.empty.${scope}.title`, {
            name: circle.honoree,
            context: getIntervalContext(circle),
          })}
        </AppText>
        <AppText color="muted">{t(`newsroom.empty.${scope}.message`)}</AppText>
      </Column>
      <Button
        label={t(`newsroom.empty.${scope}.action`)}
        icon="fountain-pen-tip"
        onPress={() => navigation.navigate('WritePost', { circleId: circle.id })}
      />
    </Card>
  );
}

interface PostListProps {
  items: DraftListItem[];
  cartoon: CartoonDraft | undefined;
  circle: Circle;
}

/** The user's own unpublished posts in `circle`. */
export function PostList({ items, cartoon, circle }: PostListProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Section title={t(circle.openIssue ? 'newsroom.posts' : 'newsroom.unprinted')}>
      {items.length === 0 && !cartoon && <NoPostsCard circle={circle} />}
      {cartoon && (
        <UnfinishedCartoonCard circleId={circle.id} draft={cartoon} isVisible={isFocused} />
      )}
      {items.map((item) => (
        <PostCard key={item.draft.id} item={item} circle={circle} hasNotice={isFocused} />
      ))}
    </Section>
  );
}
