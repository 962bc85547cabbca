import type { ItemReference } from '@inkfold/core/participation/findPrintedItem';
import type { StaticScreenProps } from '@react-navigation/native';

import { IssueReader } from '@/components/reader/IssueReader';
import { ReaderLoadingScreen } from '@/components/reader/ReaderLoadingScreen';
import { useCircle } from '@/hooks/circles/useCircles';
import { useIssueContent } from '@/hooks/issues/useIssueContent';
import { useHiddenItems } from '@/hooks/participation/useHiddenItems';

export function ReaderScreen({
  route,
}: StaticScreenProps<{ circleId: string; issueId: string; item?: ItemReference }>) {
  const { circleId, issueId, item } = route.params;
  const ownCircle = useCircle(circleId);
  const content = useIssueContent(circleId, issueId);
  const hiddenItems = useHiddenItems(circleId);
  if (!ownCircle.data) return <ReaderLoadingScreen state={ownCircle} />;
  if (!content.data || !content.issue || !hiddenItems)
    return <ReaderLoadingScreen state={content} />;
  return (
    <IssueReader
      key={issueId}
      circle={ownCircle.data.circle}
      issue={content.issue}
      initialItem={item}
      publishedContent={content.data}
      hiddenItems={hiddenItems}
    />
  );
}
