import type { Circle } from '@inkfold/core/documents/circle';
import { formatTime, parseTime } from '@inkfold/core/time/clockTime';
import { addDays } from '@inkfold/core/time/zonedTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DateRow, TimeRow } from '@/components/ui/DateTimeRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useTeams } from '@/hooks/circles/useTeams';
import type { EventFormState } from '@/hooks/participation/useEventForm';

/** Twelve weeks, about one term. */
const DEFAULT_REPETITION_DAY_COUNT = 84;

interface EventDetailFieldsProps {
  circle: Circle;
  form: EventFormState;
  today: string;
}

/** The date of an event, with its optional time, weekly repetition, team and location. */
export function EventDetailFields({ circle, form, today }: EventDetailFieldsProps) {
  const { t } = useTranslation();
  const teams = useTeams(circle).data ?? [];
  const { date, changeDetails } = form;
  const { time, teamId, repeatsUntil } = form.details;
  const startDate = date ?? today;

  function changeRepetition(isWeekly: boolean) {
    const defaultEnd = addDays(startDate > today ? startDate : today, DEFAULT_REPETITION_DAY_COUNT);
    changeDetails({ repeatsUntil: isWeekly ? defaultEnd : null });
  }

  return (
    <>
      <View>
        <DateRow
          icon="calendar-outline"
          title={t('participation.events.dateLabels.event')}
          date={date}
          minimumDate={today}
          onChange={form.setDate}
        />
        <Row gap="xs">
          <View style={styles.fill}>
            <TimeRow
              icon="clock-outline"
              title={t('fixtures.form.time')}
              time={time ? parseTime(time) : null}
              onChange={(nextTime) => changeDetails({ time: formatTime(nextTime) })}
            />
          </View>
          {time !== '' && (
            <IconButton
              icon="close"
              color="muted"
              label={t('fixtures.form.removeTime')}
              onPress={() => changeDetails({ time: '' })}
            />
          )}
        </Row>
        <SwitchRow
          icon="repeat"
          title={t('fixtures.form.repeat')}
          value={repeatsUntil !== null}
          onChange={changeRepetition}
        />
        {repeatsUntil !== null && (
          <DateRow
            icon="calendar-end-outline"
            title={t('fixtures.form.until')}
            date={repeatsUntil}
            minimumDate={startDate}
            onChange={(nextDate) => changeDetails({ repeatsUntil: nextDate })}
          />
        )}
        {form.endsBeforeStart && (
          <AppText variant="small" color="danger" role="alert">
            {t('fixtures.form.endsBeforeStart')}
          </AppText>
        )}
        {teams.length > 0 && (
          <ChoiceRow
            icon="account-group-outline"
            title={t('fixtures.form.team')}
            value={teams.some(({ id }) => id === teamId) ? teamId : null}
            options={[
              { value: null, label: t('fixtures.noTeam') },
              ...teams.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={(nextTeamId) => changeDetails({ teamId: nextTeamId })}
          />
        )}
      </View>
      <TextField
        {...form.location.inputProps}
        icon="map-marker-outline"
        label={t('fixtures.form.location')}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
