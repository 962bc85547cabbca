import type { PrintedItem } from '@inkfold/core/participation/findPrintedItem';
import type { Language } from '@inkfold/core/primitives';
import { getPostTitle } from '@inkfold/core/text/getPostTitle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { StoredPhoto } from '@/components/ui/StoredPhoto';
import { RADIUS } from '@/constants/layout';
import { useCircle } from '@/hooks/circles/useCircles';
import { getIntervalContext } from '@/locales/getIntervalContext';

interface ItemHeaderProps {
  circleId: string;
  item: PrintedItem;
  language: Language;
}

/** Identifies the printed item that a sheet acts on. */
export function ItemHeader({ circleId, item, language }: ItemHeaderProps) {
  const { t } = useTranslation();
  const context = getIntervalContext(useCircle(circleId).data?.circle ?? {});
  const isPost = item.type === 'post';
  const photo = isPost ? item.photos[0] : undefined;
  const name = (isPost && item.bylineName) || item.authorName;
  return (
    <Row style={styles.fill}>
      {photo && <StoredPhoto circleId={circleId} photoKey={photo.key} style={styles.photo} />}
      <Column gap="xs" style={styles.fill}>
        <AppText
          variant={isPost ? 'subheading' : 'quote'}
          role="heading"
          numberOfLines={item.type === 'question' ? undefined : 3}
          maxFontSizeMultiplier={1.5}
        >
          {isPost
            ? getPostTitle(item, language) || t(`composer.kinds.${item.kind}`, { context })
            : item.text}
        </AppText>
        {name !== '' && item.type !== 'event' && (
          <AppText variant="small" color="muted">
            {t(`participation.item.byline.${item.type}`, { name })}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photo: { width: 56, height: 56, borderRadius: RADIUS.sm },
});
