import type { Language } from '@inkfold/core/primitives';

import type { Services } from '@/services/Services';

import { getMessageContent } from '../widget/widgetContent';

/** Clears the widget, and stops pushes, warnings and the background task. It needs no sign-in, and is safe to repeat. */
export async function resetDevice(
  { backgroundTask, homeWidget, notifications }: Services,
  language: Language,
): Promise<void> {
  await Promise.all([
    homeWidget.setContent(getMessageContent('signedOut', language)),
    notifications.setScheduled([]),
    notifications.revokeToken(),
    backgroundTask.setEnabled(false),
  ]);
}
