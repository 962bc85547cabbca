import type { EventKind } from '@inkfold/core/documents/event';

import type { IconName } from '@/constants/IconName';

export const EVENT_ICONS: Record<EventKind | 'match', IconName> = {
  birthday: 'cake-variant-outline',
  event: 'calendar-star',
  match: 'whistle-outline',
  anniversary: 'ring',
  holiday: 'party-popper',
  workAnniversary: 'briefcase-outline',
};
