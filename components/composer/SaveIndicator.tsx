import { isPostBlank } from '@inkfold/core/posts/getPostValidationError';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDraftStatus, useDraftValue } from '@/hooks/drafts/useDrafts';
import { getDraftContent } from '@/state/drafts/Draft';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

export function SaveIndicator({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const isUnsaved = useDraftStatus(draftId) === 'unsaved';
  const isBlank = useDraftValue(draftId, (draft) => isPostBlank(getDraftContent(draft)));
  const color = isUnsaved ? 'danger' : 'muted';
  // It keeps its width while hidden, so that the title does not move.
  return (
    <Row gap="xs" aria-hidden={isBlank} style={[styles.indicator, isBlank && styles.hidden]}>
      <Icon name={isUnsaved ? 'alert-circle-outline' : 'check'} size={16} color={color} />
      <AppText variant="small" color={color} maxFontSizeMultiplier={1.2}>
        {t(isUnsaved ? 'composer.unsaved' : 'composer.saved')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingRight: SPACING.md },
  hidden: { opacity: 0 },
});
