import type { Circle } from '@inkfold/core/documents/circle';
import { homeOrAwaySchema, listEventKinds, type EventKind } from '@inkfold/core/documents/event';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { EventFormState } from '@/hooks/participation/useEventForm';

import { EVENT_ICONS } from './eventIcons';

/** A match is stored as the kind `event` with `homeOrAway`. The form offers it as a kind of its own. */
export function EventKindChips({ circle, form }: { circle: Circle; form: EventFormState }) {
  const { t } = useTranslation();
  const { homeOrAway } = form.details;
  const selectedOption = homeOrAway ? 'match' : form.kind;
  const kinds = listEventKinds(circle.kind);
  const options = circle.kind === 'club' ? (['match', ...kinds] as const) : kinds;

  function selectOption(option: EventKind | 'match') {
    if (option === selectedOption) return;
    form.setKind(option === 'match' ? 'event' : option);
    form.changeDetails({ homeOrAway: option === 'match' ? 'home' : null });
  }

  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={t('participation.events.kind')}>
      {options.map((option) => (
        <Chip
          key={option}
          icon={EVENT_ICONS[option]}
          label={t(`participation.events.kinds.${option}`)}
          isSelected={option === selectedOption}
          onPress={() => selectOption(option)}
        />
      ))}
    </Row>
  );
}

export function HomeOrAwayChips({ form }: { form: EventFormState }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={t('fixtures.form.homeOrAway')}>
      {homeOrAwaySchema.options.map((option) => (
        <Chip
          key={option}
          label={t(`fixtures.form.homeOrAwayOptions.${option}`)}
          isSelected={option === form.details.homeOrAway}
          onPress={() => form.changeDetails({ homeOrAway: option })}
        />
      ))}
    </Row>
  );
}
