import type { Report } from '../documents/report';
import type { PrintedItem } from '../participation/findPrintedItem';

/**
 * Returns what a report or a removal of `item` names. For a part of a picture story that is its
 * first post, because covers, the widget and later issues quote the story under that id.
 */
export function getRemovalTarget(item: PrintedItem): Pick<Report, 'targetType' | 'targetId'> {
  const targetId = item.type === 'post' ? item.seriesId || item.id : item.id;
  return { targetType: item.type, targetId };
}
