import { getIssuePdfContract } from '@inkfold/core/contracts/pdf';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Issue } from '@inkfold/core/documents/issue';
import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';
import type { ItemReference } from '@inkfold/core/participation/findPrintedItem';
import { applyAppearance, getIssueAppearance } from '@inkfold/core/plans/issueAppearance';
import type { PuzzleKind } from '@inkfold/core/puzzles/puzzleSchemas';
import { hideItems } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useExportOffer } from '@/hooks/exports/useExportOffer';
import { useUnsentHiddenItems } from '@/hooks/participation/useHiddenItems';
import { useStoredPhotoLoader } from '@/hooks/photos/usePhoto';
import { usePositionStore } from '@/hooks/reader/usePageNavigation';
import { usePhotoExpiry } from '@/hooks/reader/usePhotoExpiry';
import { useNow } from '@/hooks/ui/useNow';
import { markIssueOpened } from '@/state/circles/selectionStore';

import { HeartButton } from '../participation/HeartButton';
import { ItemActionsSheet } from '../participation/ItemActionsSheet';
import { Reader } from './Reader';
import type { MenuItem } from './ReaderMenuSheet';
import { ReaderNotice } from './ReaderNotice';

interface IssueReaderProps {
  circle: Circle;
  issue: Issue;
  publishedContent: IssueContent;
  hiddenItems: RedactionTarget[];
  /** The item on whose page the issue opens. */
  initialItem?: ItemReference;
}

/** The reader with what belongs to a circle's issue: reactions, puzzles and the plan's photo limit. */
export function IssueReader({
  circle,
  issue,
  publishedContent,
  hiddenItems,
  initialItem,
}: IssueReaderProps) {
  const { id: circleId, isSpecialEdition } = circle;
  const { id: issueId } = issue;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const { issues, photos, selection } = useSession();
  const loadPhoto = useStoredPhotoLoader(circleId);
  const positionStore = usePositionStore(circle.id, issueId, initialItem);
  const listUnsentItems = useUnsentHiddenItems();
  const expiry = usePhotoExpiry(circle, issue.publishAt);
  const exportOffer = useExportOffer(circle, { hasExpired: expiry?.isExpired });
  const isSaved = useStore(issues.storage.records, (records) => records[issueId]?.hasAllPhotos);
  const [item, setItem] = useState<ItemReference | null>(null);
  useEffect(() => markIssueOpened(selection, issueId), [selection, issueId]);

  const { style, photoScope } = getIssueAppearance(
    circle,
    { style: publishedContent.style, publishAt: issue.publishAt },
    useNow(),
  );
  const content = useMemo(
    () => applyAppearance(hideItems(publishedContent, hiddenItems), { style, photoScope }),
    [publishedContent, hiddenItems, style, photoScope],
  );

  const openPuzzles = useCallback(
    (puzzle?: PuzzleKind) => navigation.navigate('Puzzles', { circleId, issueId, puzzle }),
    [navigation, circleId, issueId],
  );
  const renderHeart = useCallback(
    (postId: string, color: string) => (
      <HeartButton circleId={circleId} postId={postId} color={color} />
    ),
    [circleId],
  );
  const openPlans = () => navigation.navigate('Plans', { circleId });

  const hasPhotos = listStories(content).some((story) => story.photos.length > 0);
  const shownExpiry = hasPhotos ? expiry : null;
  const menuItems: MenuItem[] = [];
  if (content.crossword || content.sudoku || content.quiz) {
    menuItems.push({ icon: 'puzzle-outline', title: t('reader.puzzles'), onPress: openPuzzles });
  }
  if (shownExpiry) {
    const { title, subtitle } = shownExpiry;
    menuItems.push({ icon: 'clock-outline', title, subtitle, onPress: openPlans }, exportOffer);
  }
  if (isSaved) {
    const subtitle = t('reader.savedOfflineHint');
    menuItems.push({ icon: 'check-circle-outline', title: t('reader.savedOffline'), subtitle });
  }

  return (
    <Reader
      paper={{
        content,
        loadPhoto,
        loadLargestPhoto: ({ key }) => photos.getLargestUri(circleId, key),
        hasExpiredPhotos: photoScope === 'none',
        requestPdf: (options) =>
          backend.call(getIssuePdfContract, {
            ...options,
            issueId,
            hiddenItems: listUnsentItems(),
          }),
      }}
      positionStore={positionStore}
      notice={
        shownExpiry?.isImminent && (
          <ReaderNotice icon="clock-outline" message={shownExpiry.title} onPress={openPlans} />
        )
      }
      menuItems={menuItems}
      onPressItem={setItem}
      onPressPuzzle={openPuzzles}
      renderHeart={isSpecialEdition ? undefined : renderHeart}
      renderItemActions={(shareClipping) => (
        <ItemActionsSheet
          circleId={circleId}
          issue={issue}
          content={content}
          item={item}
          onCorrect={(target) => navigation.navigate('Correction', target)}
          onClose={() => setItem(null)}
          onShareClipping={shareClipping}
        />
      )}
    />
  );
}
