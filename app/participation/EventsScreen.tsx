import type { CircleDate } from '@inkfold/core/calendar/CircleDate';
import { isEditorRole } from '@inkfold/core/documents/membership';
import type { StaticScreenProps } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { EventForm } from '@/components/participation/EventForm';
import { EventList } from '@/components/participation/EventList';
import { getDatesLabels } from '@/components/participation/getDatesLabels';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useTeams } from '@/hooks/circles/useTeams';
import { useCalendar } from '@/hooks/participation/useCalendar';
import { useCounter } from '@/hooks/ui/useCounter';
import { useNow } from '@/hooks/ui/useNow';

function Events({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const today = dayjs(useNow()).format('YYYY-MM-DD');
  const { calendar, ...calendarState } = useCalendar(circle);
  const teams = useTeams(circle).data ?? [];
  const { events, details, pendingEventIds } = calendarState;
  // `event` is kept after closing, so that the sheet has its content while it closes.
  const [sheet, setSheet] = useState<{ isOpen: boolean; event?: CircleDate }>({ isOpen: false });
  const [discardCount, countDiscard] = useCounter();
  const closeSheet = () => setSheet((current) => ({ ...current, isOpen: false }));
  const hasList = events.data !== undefined || pendingEventIds.length > 0;

  function renderAction(circleDate: CircleDate) {
    const canEdit = circleDate.authorId === membership.userId || isEditorRole(membership.role);
    if (circleDate.source !== 'event' || !canEdit) return null;
    return (
      <IconButton
        icon="pencil-outline"
        color="muted"
        label={t('participation.events.editNamed', { title: circleDate.title })}
        onPress={() => setSheet({ isOpen: true, event: circleDate })}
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
      <Screen
        header={<AppBar title={t(getDatesLabels(circle).title)} />}
        footer={addButton}
        isScrollDisabled={hasList}
      >
        {calendar && hasList ? (
          <EventList
            {...calendarState}
            circle={circle}
            calendar={calendar}
            teams={teams}
            today={today}
            renderAction={renderAction}
          />
        ) : (
          <LoadingState state={events} />
        )}
      </Screen>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={closeSheet}
        title={t(sheet.event ? 'participation.events.edit' : 'participation.events.add')}
      >
        {calendar && (
          <EventForm
            key={`${sheet.event?.id}/${discardCount}`}
            circle={circle}
            calendar={calendar}
            hasPrintedDates={details.data !== undefined}
            event={sheet.event}
            today={today}
            onDone={closeSheet}
            onDiscard={countDiscard}
          />
        )}
      </Sheet>
    </>
  );
}

export function EventsScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  return (
    <CircleGate circleId={route.params.circleId} title={t('participation.events.title')}>
      {(ownCircle) => <Events {...ownCircle} />}
    </CircleGate>
  );
}
