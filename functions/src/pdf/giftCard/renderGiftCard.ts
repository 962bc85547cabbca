import type { Writable } from 'node:stream';

import type { GiftInvite } from '@inkfold/core/contracts/specialEditions';
import type { PaperSize } from '@inkfold/core/primitives';

import { renderPages } from '../render/renderPages';
import { layoutGiftCard, type GiftCardCircle } from './layoutGiftCard';

export function renderGiftCard(
  circle: GiftCardCircle,
  invite: GiftInvite,
  paperSize: PaperSize,
  output: Writable,
): Promise<void> {
  const { name: title, language } = circle;
  return renderPages(
    [layoutGiftCard(circle, invite, paperSize)],
    {
      paper: { title, language, style: 'celebration', accentColor: null },
      loadPhoto: async () => null,
    },
    output,
  );
}
