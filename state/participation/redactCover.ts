import type { Cover } from '@inkfold/core/documents/issue';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';
import { isMeaningfulTitle } from '@inkfold/core/text/isMeaningfulTitle';

import { i18n } from '@/locales/i18n';

/**
 * Returns `cover` with a neutral headline and no photo if its post is among `hiddenItems`. The
 * neutral headline also replaces one such as "Dear all", which the cover of a back issue can hold.
 */
export function redactCover(cover: Cover, hiddenItems: RedactionTarget[]): Cover {
  const isHidden = hiddenItems.some(({ type, id }) => type === 'post' && id === cover.postId);
  const headline = i18n.getFixedT(cover.language)('circles.hiddenLeadHeadline');
  if (!isHidden) {
    const isUntitled = cover.postId && cover.headline && !isMeaningfulTitle(cover.headline);
    return isUntitled ? { ...cover, headline } : cover;
  }
  return { ...cover, headline, photo: null, tone: cover.tone === 'serious' ? 'quiet' : cover.tone };
}
