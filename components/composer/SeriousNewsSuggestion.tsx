import type { Circle } from '@inkfold/core/documents/circle';
import { listPostKinds, POST_KINDS } from '@inkfold/core/posts/postKinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDraftField, useDraftValue } from '@/hooks/drafts/useDrafts';
import { isDraftSensitive } from '@/state/drafts/Draft';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

/** Offers the kind `serious` when the word check matches. Only the author selects it. */
export function SeriousNewsSuggestion({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const [kind, setKind] = useDraftField(draftId, 'kind');
  const isSensitive = useDraftValue(draftId, isDraftSensitive);
  const [isDeclined, setIsDeclined] = useState(false);
  const isOffered = kind !== 'serious' && listPostKinds(circle).includes('serious');
  if (!isSensitive || !isOffered || isDeclined) return null;
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name={POST_KINDS.serious.icon} color="muted" />
        <AppText variant="small" aria-live="polite">
          {t('composer.serious.suggestion')}
        </AppText>
      </Row>
      <Row gap="xs" isWrapping style={styles.actions}>
        <Button
          label={t('composer.serious.decline')}
          variant="plain"
          isCompact
          onPress={() => setIsDeclined(true)}
        />
        <Button
          label={t('composer.serious.accept')}
          variant="outline"
          isCompact
          onPress={() => setKind('serious')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
