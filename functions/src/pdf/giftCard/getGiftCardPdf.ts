import type { getGiftCardPdfContract, PdfFile } from '@inkfold/core/contracts/pdf';
import { createFileName } from '@inkfold/core/createFileName';

import { getGiftInvite } from '../../circles/giftInvites';
import { getGiftCardPrefix } from '../../media/mediaKeys';
import type { FunctionServices } from '../../services/FunctionServices';
import { requireEditor } from '../../shared/access';
import type { Call } from '../../shared/createCallable';
import { PDF_CONTENT_TYPE } from '../storePdf';
import { GIFT_CARD_TEXT } from './giftCardText';

/** Renders on each call, so that the card always has the current gift code and dedication. */
export async function getGiftCardPdf(
  services: FunctionServices,
  { userId, request: { circleId, paperSize } }: Call<typeof getGiftCardPdfContract>,
): Promise<PdfFile> {
  const { db, mediaStore } = services;
  const { circle } = await requireEditor(db, circleId, userId);
  const invite = await getGiftInvite(services, { userId, request: { circleId } });
  const key = `${getGiftCardPrefix(circleId)}${paperSize}.pdf`;
  const { renderGiftCard } = await import('./renderGiftCard');
  await renderGiftCard(
    circle,
    invite,
    paperSize,
    mediaStore.createWriteStream(key, PDF_CONTENT_TYPE),
  );
  const fileName = createFileName(circle.name, GIFT_CARD_TEXT[circle.language].fileSuffix);
  return { url: await mediaStore.getUrl(key), fileName };
}
