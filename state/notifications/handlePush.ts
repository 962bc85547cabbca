import { circleSchema } from '@inkfold/core/documents/circle';
import type { PushData } from '@inkfold/core/pushData';

import { getBlocksSpec, getOwnReportsSpec } from '@/services/queries/participationSources';
import type { Services } from '@/services/Services';

import { listHiddenItems } from '../participation/listHiddenItems';
import { getUserId, loadLanguage } from '../session/headlessState';
import { resetDevice } from '../session/resetDevice';
import type { SessionCache } from '../session/SessionCache';
import { loadWidgetContent } from '../widget/widgetContent';

/** Runs for each incoming push, possibly without any UI, and puts a new issue into the widget. */
export async function handlePush(
  services: Services,
  sessions: SessionCache,
  { kind, circleId }: PushData,
): Promise<void> {
  const { auth, database, homeWidget } = services;
  const userId = await getUserId(auth);
  const language = await loadLanguage(services);
  // An offline sign-out on Android leaves the token valid until the next push revokes it here.
  if (userId === null) return resetDevice(services, language);
  if (kind !== 'issuePublished') return;

  const circle = await database.getDocument({ path: `circles/${circleId}`, schema: circleSchema });
  if (!circle) return;
  // A push can arrive late or twice, after the user has reported the lead.
  const [reports, blocks] = await Promise.all([
    database.listDocuments(getOwnReportsSpec(circleId, userId)),
    database.listDocuments(getBlocksSpec(userId)),
  ]);
  const hiddenItems = listHiddenItems(reports, blocks, []);
  const { photos } = await sessions.getSession(userId);
  const content = await loadWidgetContent({ ...services, photos }, circle, hiddenItems, language);
  if ((await getUserId(auth)) === userId) await homeWidget.setContent(content);
}
