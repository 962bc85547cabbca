import type { Issue } from '@inkfold/core/documents/issue';
import type { IssueContent, Story } from '@inkfold/core/issue/IssueContent';
import {
  findPrintedItem,
  type ItemReference,
  type PrintedItem,
} from '@inkfold/core/participation/findPrintedItem';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusedEntryCard } from '@/components/newsroom/RefusedEntryCard';
import { Sheet } from '@/components/ui/Sheet';
import { useCircle } from '@/hooks/circles/useCircles';
import { useOutboxEntries } from '@/hooks/participation/useOutbox';
import type { CorrectionTarget } from '@/state/corrections/Correction';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';

import { ItemActions } from './ItemActions';
import { ItemHeader } from './ItemHeader';

function getItemId({ operation }: OutboxEntry) {
  if (operation.type === 'call') return operation.request.targetId;
  if (operation.type === 'correct') return operation.correction.postId;
  if (operation.type === 'set') return operation.fields.postId ?? operation.fields.questionId;
  return undefined;
}

/** The user's writes about one printed item that the server has refused. */
function RefusedWrites({ circleId, itemId }: { circleId: string; itemId: string }) {
  return useOutboxEntries(circleId)
    .filter((entry) => getItemId(entry) === itemId)
    .map((entry) => <RefusedEntryCard key={entry.path} entry={entry} />);
}

interface ItemActionsSheetProps {
  circleId: string;
  /** The issue that prints `item`. */
  issue: Issue;
  content: IssueContent;
  /** Null closes the sheet. */
  item: ItemReference | null;
  onClose(): void;
  /** Called after `onClose`. */
  onShareClipping(story: Story): void;
  /** Called after `onClose`. */
  onCorrect(target: CorrectionTarget): void;
}

/** What a reader can do with a printed post, letter, answer or question. */
export function ItemActionsSheet({
  circleId,
  issue,
  content,
  item,
  ...handlers
}: ItemActionsSheetProps) {
  const { t } = useTranslation();
  const ownCircle = useCircle(circleId).data;
  const printedItem = item && findPrintedItem(content, item);
  // Kept after `item` becomes null, so that the sheet has its content while it closes.
  const [shownItem, setShownItem] = useState<PrintedItem | null>(printedItem);
  if (printedItem && !isEqual(printedItem, shownItem)) setShownItem(printedItem);

  const { onClose } = handlers;
  const isItemGone = item !== null && printedItem === null;
  useEffect(() => {
    if (isItemGone) onClose();
  }, [isItemGone, onClose]);

  if (!ownCircle || !shownItem) return null;
  return (
    <Sheet
      isOpen={printedItem !== null}
      onClose={onClose}
      title={t('participation.item.allActions')}
      header={<ItemHeader circleId={circleId} item={shownItem} language={content.language} />}
    >
      <RefusedWrites circleId={circleId} itemId={shownItem.id} />
      <ItemActions key={shownItem.id} {...ownCircle} {...handlers} issue={issue} item={shownItem} />
    </Sheet>
  );
}
