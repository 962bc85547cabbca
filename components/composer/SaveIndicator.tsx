import { isPostBlank } from '@inkfold/core/posts/getPostValidationError';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/IconName';
import { SPACING } from '@/constants/layout';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { getDraftContent } from '@/state/drafts/Draft';
import type { PostStatus } from '@/state/drafts/getPostStatus';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

const INDICATORS = {
  saved: { icon: 'check', color: 'muted' },
  unsent: { icon: 'pencil-outline', color: 'warning' },
  unsaved: { icon: 'alert-circle-outline', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

/** Only a draft is "saved" before the server has it: for a submitted post, that would promise its printing. */
function getIndicatorName({ name, isUnsaved }: PostStatus): keyof typeof INDICATORS {
  if (isUnsaved) return 'unsaved';
  return name === 'draft' || name === 'inIssue' ? 'saved' : 'unsent';
}

export function SaveIndicator({ draftId, status }: { draftId: string; status: PostStatus }) {
  const { t } = useTranslation();
  const isBlank = useDraftValue(draftId, (draft) => isPostBlank(getDraftContent(draft)));
  const name = getIndicatorName(status);
  const { icon, color } = INDICATORS[name];
  const isHidden = isBlank && name === 'saved';
  // It keeps its width while hidden, so that the title does not move.
  return (
    <Row gap="xs" aria-hidden={isHidden} style={[styles.indicator, isHidden && styles.hidden]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} maxFontSizeMultiplier={1.2}>
        {t(`composer.${name}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingRight: SPACING.md },
  hidden: { opacity: 0 },
});
