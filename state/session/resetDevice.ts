import type { Language } from '@inkfold/core/primitives';

import type { Services } from '@/services/Services';

import { getMessageContent } from '../widget/widgetContent';

/** Clears the widget and stops pushes. It needs no sign-in, and is safe to repeat. */
export async function resetDevice(
  { homeWidget, notifications }: Pick<Services, 'homeWidget' | 'notifications'>,
  language: Language,
): Promise<void> {
  await Promise.all([
    homeWidget.setContent(getMessageContent('signedOut', language)),
    notifications.revokeToken(),
  ]);
}
