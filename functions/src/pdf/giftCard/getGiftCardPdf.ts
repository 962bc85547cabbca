import type { getGiftCardPdfContract, PdfFile } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';
import type { Circle } from '@inkfold/core/documents/circle';

import { getGiftInvite } from '../../circles/giftInvites';
import { findDocument } from '../../database/documents';
import { getGiftCardPrefix } from '../../media/mediaKeys';
import type { FunctionServices } from '../../services/FunctionServices';
import { requireEditor } from '../../shared/access';
import type { Call } from '../../shared/createCallable';
import { getDigest } from '../getDigest';
import { retryWhileStale, storePdf } from '../storePdf';
import { GIFT_CARD_TEXT } from './giftCardText';

/** Covers every field of `circle` that the card prints. */
function getCardDigest({ name, language, honoree, dedication, editionDate }: Circle): string {
  return getDigest([name, language, honoree, dedication, editionDate]);
}

export function getGiftCardPdf(
  services: FunctionServices,
  { userId, request: { circleId, paperSize } }: Call<typeof getGiftCardPdfContract>,
): Promise<PdfFile> {
  const { db, mediaStore } = services;
  return retryWhileStale(async () => {
    const { circle } = await requireEditor(db, circleId, userId);
    const invite = await getGiftInvite(services, { userId, request: { circleId } });
    const digest = getCardDigest(circle);
    const prefix = getGiftCardPrefix(circleId);
    const versionPrefix = `${prefix}${digest}-${getDigest(invite)}`;
    const key = `${versionPrefix}-${paperSize}.pdf`;
    const isStored = await storePdf(services, {
      key,
      prefix,
      isStaleKey: (storedKey) => !storedKey.startsWith(versionPrefix),
      async render(openOutput) {
        const { renderGiftCard } = await import('./renderGiftCard');
        await renderGiftCard(circle, invite, paperSize, openOutput());
      },
      async isCurrent() {
        const currentCircle = await findDocument(db.circles.doc(circleId));
        return currentCircle !== null && getCardDigest(currentCircle) === digest;
      },
    });
    if (!isStored) return null;
    const fileName = createFileName(circle.name, GIFT_CARD_TEXT[circle.language].fileSuffix);
    return { url: await mediaStore.getUrl(key), fileName };
  });
}
