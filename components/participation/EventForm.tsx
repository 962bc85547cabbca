import { YEARLY_EVENT_KINDS } from '@inkfold/core/calendar/yearlyDates';
import type { Circle } from '@inkfold/core/documents/circle';
import { eventKindSchema, type CircleEvent, type EventKind } from '@inkfold/core/documents/event';
import { LIMITS } from '@inkfold/core/limits';
import { createLineSchema } from '@inkfold/core/primitives';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateRow } from '@/components/ui/DateTimeRow';
import { Hint } from '@/components/ui/Hint';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useUnsentText, useUnsentTextField } from '@/hooks/participation/useUnsentText';
import { sendEvent } from '@/state/participation/contributionWrites';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';
import { showToast } from '@/state/ui/toastStore';

import { EVENT_ICONS } from './EventRow';

const COMMON_KINDS: EventKind[] = ['birthday', 'event', 'anniversary', 'holiday'];

const titleSchema = createLineSchema(LIMITS.eventTitleLength);

interface EventFormProps {
  circle: Circle;
  /** Undefined for a new event. */
  event: CircleEvent | undefined;
  today: string;
  onSaved(): void;
}

export function EventForm({ circle, event, today, onSaved }: EventFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const eventId = event?.id ?? 'new';
  const form = useUnsentText(getUnsentTextKey(circle.id, 'event', eventId));
  const title = useUnsentTextField(
    getUnsentTextKey(circle.id, 'event', eventId, 'title'),
    titleSchema,
    event?.title,
  );
  const unsentKind = useUnsentText(getUnsentTextKey(circle.id, 'event', eventId, 'kind'));
  const unsentDate = useUnsentText(getUnsentTextKey(circle.id, 'event', eventId, 'date'));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const kind = eventKindSchema.safeParse(unsentKind.text).data ?? event?.kind ?? 'birthday';
  const date = unsentDate.text ?? event?.date ?? null;
  const kinds: EventKind[] =
    circle.kind === 'company' ? [...COMMON_KINDS, 'workAnniversary'] : COMMON_KINDS;
  const isYearly = YEARLY_EVENT_KINDS.includes(kind);
  const isPast = !isYearly && date !== null && date < today;

  const save = useAction(async () => {
    setHasSubmitted(true);
    const validTitle = title.validate();
    if (validTitle === null || date === null || isPast) return;
    const id = event?.id ?? randomUUID();
    await sendEvent(session, { id, circleId: circle.id, kind, title: validTitle, date });
    onSaved();
    form.clearText();
    showToast(t('participation.events.saved'));
  });

  return (
    <Column>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={t('participation.events.kind')}>
        {kinds.map((option) => (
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
      <DateRow
        icon="calendar-outline"
        title={t(`participation.events.dateLabels.${kind}`)}
        date={date}
        onChange={unsentDate.setText}
      />
      {hasSubmitted && (date === null || isPast) && (
        <AppText variant="small" color="danger" role="alert">
          {t(isPast ? 'participation.events.datePassed' : 'participation.events.dateRequired')}
        </AppText>
      )}
      <Hint icon="newspaper" text={t(`participation.events.hints.${kind}`)} />
      <ErrorBanner error={save.error} />
      <Button label={t('common.save')} onPress={save.run} />
    </Column>
  );
}
