import type { IssueContent, Story } from '@inkfold/core/issue/IssueContent';
import {
  findPrintedItem,
  type ItemReference,
  type PrintedItem,
} from '@inkfold/core/participation/findPrintedItem';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useCircle } from '@/hooks/circles/useCircles';

import { ItemActions } from './ItemActions';
import { ItemHeader } from './ItemHeader';
import { RefusedWrites } from './RefusedWrites';

interface ItemActionsSheetProps {
  circleId: string;
  content: IssueContent;
  /** Null closes the sheet. */
  item: ItemReference | null;
  onClose(): void;
  /** Called after `onClose`. */
  onShareClipping(story: Story): void;
}

/** What a reader can do with a printed post, letter, answer or question. */
export function ItemActionsSheet({ circleId, content, item, ...handlers }: ItemActionsSheetProps) {
  const { t } = useTranslation();
  const ownCircle = useCircle(circleId).data;
  const printedItem = item && findPrintedItem(content, item);
  // Kept after `item` becomes null, so that the sheet has its content while it closes.
  const [shownItem, setShownItem] = useState<PrintedItem | null>(printedItem);
  if (printedItem && printedItem.id !== shownItem?.id) setShownItem(printedItem);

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
      header={<ItemHeader circleId={circleId} item={shownItem} />}
    >
      <RefusedWrites circleId={circleId} itemId={shownItem.id} />
      <ItemActions key={shownItem.id} {...ownCircle} {...handlers} item={shownItem} />
    </Sheet>
  );
}
