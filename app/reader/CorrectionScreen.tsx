import { listSeriesStories } from '@inkfold/core/removal/hideItems';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CorrectionForm } from '@/components/corrections/CorrectionForm';
import { AppBar } from '@/components/ui/AppBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useIssueContent } from '@/hooks/issues/useIssueContent';
import type { CorrectionTarget } from '@/state/corrections/Correction';

export function CorrectionScreen({ route }: StaticScreenProps<CorrectionTarget>) {
  const { t } = useTranslation();
  const target = route.params;
  const content = useIssueContent(target.circleId, target.issueId);
  const stories = content.data
    ? listSeriesStories(content.data, target.postId).filter(({ isRemoved }) => !isRemoved)
    : [];
  if (content.issue && stories.length > 0) {
    return <CorrectionForm target={target} issue={content.issue} stories={stories} />;
  }
  return (
    <Screen header={<AppBar title={t('corrections.title')} leading="close" />}>
      {content.data ? (
        <EmptyState
          icon="trash-can-outline"
          title={t('corrections.removed.title')}
          message={t('corrections.removed.message')}
        />
      ) : (
        <LoadingState state={content} />
      )}
    </Screen>
  );
}
