import type { CircleDate } from '@inkfold/core/calendar/CircleDate';
import {
  findNextOccurrence,
  isSurplusDate,
  type Calendar,
} from '@inkfold/core/calendar/scheduleDates';
import { isYearlyKind } from '@inkfold/core/calendar/yearlyDates';
import type { Circle } from '@inkfold/core/documents/circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateRow } from '@/components/ui/DateTimeRow';
import { Hint } from '@/components/ui/Hint';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/data/useAction';
import { useEventActions } from '@/hooks/participation/useEventActions';
import { useEventForm } from '@/hooks/participation/useEventForm';

import { EventDetailFields } from './EventDetailFields';
import { EventKindChips, HomeOrAwayChips } from './EventKindChips';
import { PrintNotice } from './PrintNotice';
import { SurplusDateBanner } from './SurplusDateBanner';
import { YearlyDateFields } from './YearlyDateFields';

interface EventFormProps {
  circle: Circle;
  calendar: Calendar;
  /** False while `calendar.printedDates` has not loaded. */
  hasPrintedDates: boolean;
  /** Undefined for a new event. */
  event: CircleDate | undefined;
  today: string;
  onDone(): void;
  /** The unsaved changes are cleared; remount the form. */
  onDiscard(): void;
}

export function EventForm(props: EventFormProps) {
  const { circle, calendar, hasPrintedDates, event, today, onDone, onDiscard } = props;
  const { t } = useTranslation();
  const { saveEvent, deleteEvent } = useEventActions(circle.id, event, onDone);
  const form = useEventForm(circle, event, today);
  const { kind, date, dateError, circleDate, isChanged } = form;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [wasChangedOnOpen] = useState(isChanged);

  const isYearly = isYearlyKind(kind);
  const isMatch = form.details.homeOrAway !== null;
  const isValidDate = !dateError && !form.endsBeforeStart;
  const isSurplus = isValidDate && isSurplusDate(calendar, circleDate);
  const canNameIssue = isValidDate && !isSurplus && (hasPrintedDates || date !== event?.date);
  const occurrence = canNameIssue ? findNextOccurrence(calendar, circleDate, today) : null;
  const isLate = occurrence?.status === 'late';
  const isMissed = canNameIssue && !occurrence && circleDate.date >= today;

  const save = useAction(async () => {
    setHasSubmitted(true);
    const fields = form.validateFields();
    if (fields) await saveEvent(fields);
  });
  const deletion = useAction(deleteEvent);

  function discardChanges() {
    form.clearInput();
    onDiscard();
  }

  function renderDateFields() {
    if (kind === 'event') return <EventDetailFields circle={circle} form={form} today={today} />;
    const title = t(`participation.events.dateLabels.${kind}`);
    return isYearly ? (
      <YearlyDateFields title={title} today={today} initialDate={date} onChange={form.setDate} />
    ) : (
      <DateRow
        icon="calendar-outline"
        title={title}
        date={date}
        minimumDate={today}
        onChange={form.setDate}
      />
    );
  }

  return (
    <Column>
      {wasChangedOnOpen && isChanged && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          message={t('participation.unsaved')}
          action={{ label: t('participation.discardChanges'), onPress: discardChanges }}
        />
      )}
      <EventKindChips circle={circle} form={form} />
      <TextField
        {...form.title.inputProps}
        label={t(`participation.events.titleLabels.${isMatch ? 'match' : kind}`)}
      />
      {isMatch && <HomeOrAwayChips form={form} />}
      {renderDateFields()}
      {dateError && (hasSubmitted || date !== null) && (
        <AppText variant="small" color="danger" role="alert">
          {t(`participation.events.${dateError}`)}
        </AppText>
      )}
      {occurrence && (
        <PrintNotice
          calendar={calendar}
          circleDate={circleDate}
          occurrence={occurrence}
          today={today}
        />
      )}
      {isSurplus && <SurplusDateBanner circleDate={circleDate} />}
      {isMissed && (
        <Banner icon="clock-alert-outline" tone="warning" message={t('fixtures.form.missed')} />
      )}
      {kind !== 'event' && !isLate && (
        <Hint icon="information-outline" text={t(`participation.events.hints.${kind}`)} />
      )}
      <ErrorBanner error={save.error ?? deletion.error} />
      <Button
        label={t(
          isLate && !isYearly && date !== event?.date
            ? 'participation.events.saveLate'
            : 'common.save',
        )}
        isLoading={save.isPending}
        onPress={save.run}
      />
      {event && (
        <Button
          label={t('participation.events.delete')}
          variant="plainDanger"
          isCompact
          onPress={() => deletion.run(event)}
        />
      )}
    </Column>
  );
}
