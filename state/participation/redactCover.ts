import type { Cover } from '@inkfold/core/documents/issue';
import type { RedactionTarget } from '@inkfold/core/removal/RedactionTarget';

import { i18n } from '@/locales/i18n';

/** Returns `cover` with a neutral headline and no photo if its post is among `hiddenItems`. */
export function redactCover(cover: Cover, hiddenItems: RedactionTarget[]): Cover {
  const isHidden = hiddenItems.some(({ type, id }) => type === 'post' && id === cover.postId);
  if (!isHidden) return cover;
  const headline = i18n.getFixedT(cover.language)('circles.hiddenLeadHeadline');
  return { ...cover, headline, photo: null, tone: cover.tone === 'serious' ? 'quiet' : cover.tone };
}
