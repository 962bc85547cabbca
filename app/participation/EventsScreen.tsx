import { eventSchema, type CircleEvent } from '@inkfold/core/documents/event';
import { isEditorRole } from '@inkfold/core/documents/membership';
import type { StaticScreenProps } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '@/components/participation/EventForm';
import { EventList } from '@/components/participation/EventList';
import { AppBar } from '@/components/ui/AppBar';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useCircle } from '@/hooks/circles/useCircles';
import { useLiveData } from '@/hooks/data/useLiveData';
import { useDeleteEvent } from '@/hooks/participation/useDeleteEvent';
import { usePendingWrites } from '@/hooks/participation/useOutbox';
import { useNow } from '@/hooks/ui/useNow';
import { getEventsSource } from '@/services/queries/participationSources';

export function EventsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const today = dayjs(useNow()).format('YYYY-MM-DD');
  const ownCircle = useCircle(circleId);
  const stored = useLiveData(getEventsSource(circleId));
  const events = usePendingWrites(circleId, 'events', eventSchema, stored.data);
  // `event` is kept after closing, so that the sheet has its content while it closes.
  const [sheet, setSheet] = useState<{ isOpen: boolean; event?: CircleEvent }>({ isOpen: false });
  const closeSheet = () => setSheet((current) => ({ ...current, isOpen: false }));
  const deletion = useDeleteEvent(closeSheet);
  const header = <AppBar title={t('participation.events.title')} />;

  if (!ownCircle.data) {
    return (
      <Screen header={header}>
        <LoadingState state={ownCircle} />
      </Screen>
    );
  }

  const { circle, membership } = ownCircle.data;
  const editedEvent = sheet.event;
  const hasList = stored.data !== undefined || events.length > 0;

  function renderAction(event: CircleEvent) {
    const isOwn = event.createdBy === membership.userId;
    if (!isOwn && !isEditorRole(membership.role)) return null;
    return (
      <IconButton
        icon={isOwn ? 'pencil-outline' : 'trash-can-outline'}
        color="muted"
        label={t(`participation.events.${isOwn ? 'editNamed' : 'deleteNamed'}`, {
          title: event.title,
        })}
        isDisabled={deletion.isPending}
        onPress={() => (isOwn ? setSheet({ isOpen: true, event }) : deletion.run(event))}
      />
    );
  }

  const addButton = (
    <Button
      label={t('participation.events.add')}
      icon="plus"
      onPress={() => setSheet({ isOpen: true })}
    />
  );

  return (
    <>
      <Screen header={header} footer={addButton} isScrollDisabled={hasList}>
        {hasList ? (
          <EventList
            events={events}
            today={today}
            header={<OfflineBanner />}
            renderAction={renderAction}
          />
        ) : (
          <LoadingState state={stored} />
        )}
      </Screen>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={t(editedEvent ? 'participation.events.edit' : 'participation.events.add')}
      >
        <EventForm
          key={editedEvent?.id}
          circle={circle}
          event={editedEvent}
          today={today}
          onSaved={closeSheet}
        />
        {editedEvent && (
          <Button
            label={t('participation.events.delete')}
            variant="plainDanger"
            isCompact
            onPress={() => deletion.run(editedEvent)}
          />
        )}
      </Sheet>
    </>
  );
}
