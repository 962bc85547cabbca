import type { BrowserPost } from '@inkfold/core/contracts/browserPosts';
import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useBrowserPostExclusion } from '@/hooks/special-edition/useBrowserPosts';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { StoredPhoto } from '../ui/StoredPhoto';

export function BrowserPostCard({ circle, post }: { circle: Circle; post: BrowserPost }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormatter();
  const exclusion = useBrowserPostExclusion(circle.id, post.id);
  const { authorName: name, body, photoKeys, isExcluded } = post;
  return (
    <Card style={styles.card}>
      <Row>
        <Avatar userId={post.id} name={name} />
        <View style={styles.author}>
          <AppText variant="subheading" role="heading">
            {name}
          </AppText>
          <AppText variant="small" color="muted">
            {formatInstantDate(post.updatedAt)}
          </AppText>
        </View>
      </Row>
      {isExcluded && <Pill label={t('specialEdition.browserPosts.excluded')} tone="warning" />}
      {body !== '' && (
        <AppText variant="prose" color={isExcluded ? 'muted' : 'text'}>
          {body}
        </AppText>
      )}
      {photoKeys.length > 0 && (
        <Row gap="sm" isWrapping>
          {photoKeys.map((key) => (
            <StoredPhoto
              key={key}
              circleId={circle.id}
              photoKey={key}
              contentFit="contain"
              style={styles.photo}
            />
          ))}
        </Row>
      )}
      {isExcluded && (
        <AppText variant="small" color="muted">
          {t('specialEdition.browserPosts.excludedHint')}
        </AppText>
      )}
      {circle.openIssue && (
        <Button
          label={t(`specialEdition.browserPosts.${isExcluded ? 'include' : 'exclude'}`)}
          variant="outline"
          isCompact
          isLoading={exclusion.isPending}
          onPress={() => exclusion.run(!isExcluded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg },
  author: { flex: 1 },
  photo: { width: '48%', aspectRatio: 1, borderRadius: RADIUS.sm },
});
