import type { Cover } from '@inkfold/core/documents/issue';
import { isItemHidden } from '@inkfold/core/removal/hideItems';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { isMeaningfulTitle } from '@inkfold/core/text/isMeaningfulTitle';

import { i18n } from '@/locales/i18n';
import { getIntervalContext } from '@/locales/getIntervalContext';

function isLeadHidden({ postId, authorId }: Cover, hiddenItems: RedactionTarget[]): boolean {
  if (postId === null) return false;
  // A cover that names no author can be by any blocked member.
  if (authorId === undefined && hiddenItems.some(({ type }) => type === 'author')) return true;
  return isItemHidden(hiddenItems, { type: 'post', id: postId, authorId: authorId ?? null });
}

/**
 * Returns `cover` with a neutral headline and no photo if its post is among `hiddenItems`. The
 * neutral headline also replaces one such as "Dear all", which the cover of a back issue can hold.
 * While `hiddenItems` is loading, the post's headline is blank.
 */
export function redactCover(cover: Cover, hiddenItems: RedactionTarget[] | undefined): Cover {
  if (!hiddenItems)
    return cover.postId ? { ...cover, headline: '', photo: null, tone: 'quiet' } : cover;
  const isHidden = isLeadHidden(cover, hiddenItems);
  const headline = i18n.getFixedT(cover.language)('circles.hiddenLeadHeadline', {
    context: getIntervalContext(cover),
  });
  if (!isHidden) {
    const isUntitled = cover.postId && cover.headline && !isMeaningfulTitle(cover.headline);
    return isUntitled ? { ...cover, headline } : cover;
  }
  return { ...cover, headline, photo: null, tone: cover.tone === 'serious' ? 'quiet' : cover.tone };
}
