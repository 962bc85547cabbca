import type { CircleDate } from '@inkfold/core/calendar/CircleDate';
import { findNextOccurrence, type Calendar } from '@inkfold/core/calendar/scheduleDates';
import { hasYear, isValidDate, isYearlyKind } from '@inkfold/core/calendar/yearlyDates';
import { eventTitleSchema } from '@inkfold/core/contracts/calendar';
import type { Circle } from '@inkfold/core/documents/circle';
import { eventKindSchema, listEventKinds, type EventKind } from '@inkfold/core/documents/event';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateRow } from '@/components/ui/DateTimeRow';
import { Hint } from '@/components/ui/Hint';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/data/useAction';
import { useEventActions } from '@/hooks/participation/useEventActions';
import { useUnsentText, useUnsentTextField } from '@/hooks/participation/useUnsentText';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';

import { EVENT_ICONS } from './EventRow';
import { PrintNotice } from './PrintNotice';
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

/** An unchanged date is valid, so that the title of a past event can be corrected. */
function getDateError(kind: EventKind, date: string | null, { event, today }: EventFormProps) {
  if (date === null) return 'dateRequired';
  if (isYearlyKind(kind)) return date > today ? 'dateInFuture' : null;
  return date < today && date !== event?.date ? 'datePassed' : null;
}

export function EventForm(props: EventFormProps) {
  const { circle, calendar, hasPrintedDates, event, today, onDone, onDiscard } = props;
  const { t } = useTranslation();
  const { saveEvent, deleteEvent } = useEventActions(circle.id, event, onDone);
  const id = event?.id ?? 'new';
  const form = useUnsentText(getUnsentTextKey(circle.id, 'event', id));
  const titleKey = getUnsentTextKey(circle.id, 'event', id, 'title');
  const title = useUnsentTextField(titleKey, eventTitleSchema, event?.title);
  const unsentKind = useUnsentText(getUnsentTextKey(circle.id, 'event', id, 'kind'));
  const unsentDate = useUnsentText(getUnsentTextKey(circle.id, 'event', id, 'date'));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const kind = eventKindSchema.safeParse(unsentKind.text).data ?? event?.kind ?? 'birthday';
  const isYearly = isYearlyKind(kind);
  const dateText = unsentDate.text ?? event?.date ?? '';
  const date = isValidDate(dateText) && (isYearly || hasYear(dateText)) ? dateText : null;
  const dateError = getDateError(kind, date, props);
  const isChanged =
    event !== undefined &&
    (kind !== event.kind || title.text !== event.title || date !== event.date);
  const [wasChangedOnOpen] = useState(isChanged);

  const circleDate: CircleDate = {
    source: 'event',
    id,
    authorId: '',
    kind,
    title: title.text,
    date: dateText,
  };
  const canNameIssue = !dateError && (hasPrintedDates || date !== event?.date);
  const occurrence = canNameIssue ? findNextOccurrence(calendar, circleDate, today) : null;
  const isLate = occurrence?.status === 'late';

  const save = useAction(async () => {
    setHasSubmitted(true);
    const validTitle = title.validate();
    if (validTitle === null || date === null || dateError) return;
    await saveEvent({ kind, title: validTitle, date });
  });
  const deletion = useAction(deleteEvent);

  function discardChanges() {
    form.clearText();
    onDiscard();
  }

  const dateLabel = t(`participation.events.dateLabels.${kind}`);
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
      <Row gap="sm" isWrapping role="radiogroup" aria-label={t('participation.events.kind')}>
        {listEventKinds(circle.kind).map((option) => (
          <Chip
            key={option}
            icon={EVENT_ICONS[option]}
            label={t(`participation.events.kinds.${option}`)}
            isSelected={option === kind}
            onPress={() => unsentKind.setText(option)}
          />
        ))}
      </Row>
      <TextField {...title.inputProps} label={t(`participation.events.titleLabels.${kind}`)} />
      {isYearly ? (
        <YearlyDateFields
          title={dateLabel}
          today={today}
          initialDate={date}
          onChange={(nextDate) => unsentDate.setText(nextDate ?? '')}
        />
      ) : (
        <DateRow
          icon="calendar-outline"
          title={dateLabel}
          date={date}
          minimumDate={today}
          onChange={unsentDate.setText}
        />
      )}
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
