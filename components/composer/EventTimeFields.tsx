import type { Circle } from '@inkfold/core/documents/circle';

import { useDraftField } from '@/hooks/drafts/useDrafts';

import { Column } from '../ui/Stack';
import { EventTimeRows } from './EventTimeRows';
import { LateEventNotice } from './LateEventNotice';

export function EventTimeFields({ draftId, circle }: { draftId: string; circle: Circle }) {
  const [eventTime, setEventTime] = useDraftField(draftId, 'eventTime');
  return (
    <Column gap="sm">
      <EventTimeRows eventTime={eventTime} onChange={setEventTime} />
      <LateEventNotice draftId={draftId} circle={circle} />
    </Column>
  );
}
