import { getMyPaperPdfContract } from '@inkfold/core/contracts/pdf';
import { AppError } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { listIssuePhotos } from '@inkfold/core/issue/listIssuePhotos';
import { findPrintedItem, type ItemReference } from '@inkfold/core/participation/findPrintedItem';
import type { Photo } from '@inkfold/core/primitives';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useUnsentHiddenItems } from '@/hooks/participation/useHiddenItems';
import { usePositionStore } from '@/hooks/reader/usePageNavigation';
import type { LoadedIssue } from '@/state/issues/IssueCache';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { HeartButton } from '../participation/HeartButton';
import { ItemActionsSheet } from '../participation/ItemActionsSheet';
import { Reader } from './Reader';

interface MyPaperReaderProps {
  content: IssueContent;
  /** The issues that `content` combines. Each item and photo belongs to the circle of one of them. */
  sources: LoadedIssue[];
  notice: ReactNode;
}

function findCircleId(sources: LoadedIssue[], item: ItemReference): string | undefined {
  return sources.find(({ content }) => findPrintedItem(content, item))?.issue.circleId;
}

function findPhotoCircleId(sources: LoadedIssue[], key: string): string | undefined {
  return sources.find(({ content }) => listIssuePhotos(content).some((photo) => photo.key === key))
    ?.issue.circleId;
}

export function MyPaperReader({ content, sources, notice }: MyPaperReaderProps) {
  const navigation = useNavigation();
  const { backend } = useServices();
  const { photos } = useSession();
  const listUnsentItems = useUnsentHiddenItems();
  const positionStore = usePositionStore(null, `myPaper.${content.date}`);
  const [selection, setSelection] = useState<{ circleId?: string; item: ItemReference | null }>({
    item: null,
  });

  const loadPhoto = useCallback<PhotoLoader>(
    async ({ key }, size) => {
      const circleId = findPhotoCircleId(sources, key);
      return circleId ? photos.getUri(circleId, key, size) : null;
    },
    [sources, photos],
  );
  async function loadLargestPhoto({ key }: Photo): Promise<string> {
    const circleId = findPhotoCircleId(sources, key);
    if (!circleId) throw new AppError('notFound', `No issue of My Paper prints photo ${key}`);
    return photos.getLargestUri(circleId, key);
  }
  const selectItem = useCallback(
    (item: ItemReference) => setSelection({ circleId: findCircleId(sources, item), item }),
    [sources],
  );
  const openSudoku = useCallback(() => {
    const issue = sources.find((source) => source.content.sudoku === content.sudoku)?.issue;
    if (issue)
      navigation.navigate('Puzzles', {
        circleId: issue.circleId,
        issueId: issue.id,
        puzzle: 'sudoku',
      });
  }, [sources, content, navigation]);
  const renderHeart = useCallback(
    (postId: string, color: string) => {
      const circleId = findCircleId(sources, { type: 'post', id: postId });
      return circleId && <HeartButton circleId={circleId} postId={postId} color={color} />;
    },
    [sources],
  );
  const selectedIssue = sources.find(({ issue }) => issue.circleId === selection.circleId)?.issue;

  return (
    <Reader
      paper={{
        content,
        loadPhoto,
        loadLargestPhoto,
        requestPdf: (options) =>
          backend.call(getMyPaperPdfContract, { ...options, hiddenItems: listUnsentItems() }),
      }}
      positionStore={positionStore}
      notice={notice}
      onPressItem={selectItem}
      onPressPuzzle={openSudoku}
      renderHeart={renderHeart}
      renderItemActions={(shareClipping) =>
        selectedIssue && (
          <ItemActionsSheet
            circleId={selectedIssue.circleId}
            issue={selectedIssue}
            onCorrect={(target) => navigation.navigate('Correction', target)}
            content={content}
            item={selection.item}
            onClose={() => setSelection({ ...selection, item: null })}
            onShareClipping={shareClipping}
          />
        )
      }
    />
  );
}
