import type { Circle } from '@inkfold/core/documents/circle';
import { listPostKinds, POST_KINDS } from '@inkfold/core/posts/postKinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useDraftField, useDraftValue } from '@/hooks/drafts/useDrafts';
import { isDraftSensitive } from '@/state/drafts/Draft';
import { showToast } from '@/state/ui/toastStore';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

/** Offers the kind `serious` when the word check matches. It is one row, to fit above the keyboard. */
export function SeriousNewsSuggestion({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [kind, setKind] = useDraftField(draftId, 'kind');
  const isSensitive = useDraftValue(draftId, isDraftSensitive);
  const [isDeclined, setIsDeclined] = useState(false);
  const isOffered = kind !== 'serious' && listPostKinds(circle).includes('serious');
  if (!isSensitive || !isOffered || isDeclined) return null;

  function acceptSuggestion() {
    setKind('serious');
    showToast(t('composer.serious.accepted'));
  }

  const question = t('composer.serious.question');
  const action = t('composer.serious.accept');
  return (
    <Row gap="xs" aria-live="polite" style={styles.row}>
      <Touchable label={`${question} ${action}`} onPress={acceptSuggestion} style={styles.offer}>
        <Icon name={POST_KINDS.serious.icon} color="muted" />
        <AppText variant="small" maxFontSizeMultiplier={1.3}>
          {question}{' '}
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
            {action}
          </AppText>
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        color="muted"
        label={t('composer.serious.decline')}
        onPress={() => setIsDeclined(true)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: RADIUS.control, backgroundColor: colors.tint },
  offer: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
}));
