import { toCircleDate, type CircleDate, type EventFields } from '@inkfold/core/calendar/CircleDate';
import { hasYear, isValidDate, isYearlyKind } from '@inkfold/core/calendar/yearlyDates';
import { eventLocationSchema, eventTitleSchema } from '@inkfold/core/contracts/calendar';
import type { Circle } from '@inkfold/core/documents/circle';
import {
  EMPTY_EVENT_DETAILS,
  eventDetailsSchema,
  eventKindSchema,
  type EventDetails,
  type EventKind,
} from '@inkfold/core/documents/event';
import { parseJson } from '@inkfold/core/parseJson';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { useSession } from '@/context/SessionContext';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';

import { useUnsentText, useUnsentTextField } from './useUnsentText';

export type EventFormState = ReturnType<typeof useEventForm>;

type DateError = 'dateRequired' | 'dateInFuture' | 'datePassed';

/** An unchanged date is valid, so that the title of a past event can be corrected. */
function getDateError(
  kind: EventKind,
  date: string | null,
  today: string,
  savedDate?: string,
): DateError | null {
  if (date === null) return 'dateRequired';
  if (isYearlyKind(kind)) return date > today ? 'dateInFuture' : null;
  return date < today && date !== savedDate ? 'datePassed' : null;
}

/** The input of the form for `event`, or for a new event. It outlasts a closed sheet and a restart. */
export function useEventForm(circle: Circle, event: CircleDate | undefined, today: string) {
  const { userId } = useSession();
  const id = event?.id ?? 'new';
  const savedDetails = event?.details ?? EMPTY_EVENT_DETAILS;
  const form = useUnsentText(getUnsentTextKey(circle.id, 'event', id));
  const titleKey = getUnsentTextKey(circle.id, 'event', id, 'title');
  const title = useUnsentTextField(titleKey, eventTitleSchema, event?.title);
  const locationKey = getUnsentTextKey(circle.id, 'event', id, 'location');
  const location = useUnsentTextField(locationKey, eventLocationSchema, savedDetails.location);
  const unsentKind = useUnsentText(getUnsentTextKey(circle.id, 'event', id, 'kind'));
  const unsentDate = useUnsentText(getUnsentTextKey(circle.id, 'event', id, 'date'));
  const unsentDetails = useUnsentText(getUnsentTextKey(circle.id, 'event', id, 'details'));

  const defaultKind = circle.kind === 'club' ? 'event' : 'birthday';
  const kind = eventKindSchema.safeParse(unsentKind.text).data ?? event?.kind ?? defaultKind;
  const dateText = unsentDate.text ?? event?.date ?? '';
  const date = isValidDate(dateText) && (isYearlyKind(kind) || hasYear(dateText)) ? dateText : null;
  const chosenDetails =
    eventDetailsSchema.safeParse(parseJson(unsentDetails.text)).data ?? savedDetails;
  const details =
    kind === 'event' ? { ...chosenDetails, location: location.text } : EMPTY_EVENT_DETAILS;
  const dateError = getDateError(kind, date, today, event?.date);
  const endsBeforeStart = details.repeatsUntil !== null && details.repeatsUntil < dateText;
  const fields = { ...details, kind, title: title.text, date: dateText };

  return {
    kind,
    title,
    location,
    date,
    details,
    dateError,
    endsBeforeStart,
    /** The date as the form would save it. */
    circleDate: toCircleDate({ ...fields, id, createdBy: event?.authorId ?? userId }, circle.kind),
    isChanged:
      event !== undefined &&
      !isEqual(fields, { ...savedDetails, kind: event.kind, title: event.title, date: event.date }),
    setKind: (nextKind: EventKind) => unsentKind.setText(nextKind),
    setDate: (nextDate: string | null) => unsentDate.setText(nextDate ?? ''),
    changeDetails: (changes: Partial<EventDetails>) =>
      unsentDetails.setText(JSON.stringify({ ...chosenDetails, ...changes })),
    clearInput: form.clearText,
    /** Shows the text fields' errors. Returns null if any input is invalid. */
    validateFields(): Omit<EventFields, 'id' | 'createdBy'> | null {
      const validTitle = title.validate();
      const validLocation = kind === 'event' ? location.validate() : '';
      if (validTitle === null || validLocation === null || dateError || endsBeforeStart)
        return null;
      return { ...fields, title: validTitle, location: validLocation };
    },
  };
}
