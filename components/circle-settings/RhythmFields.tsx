import { intervalWeekCountSchema, type Circle } from '@inkfold/core/documents/circle';
import { getPauseDateRange, isPaused } from '@inkfold/core/time/rhythm';
import type { Schedule } from '@inkfold/core/time/schedule';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/ui/useNow';

import { ChoiceRow } from '../ui/ChoiceRow';
import { DateRow } from '../ui/DateTimeRow';
import { RowGroup } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

interface RhythmFieldsProps {
  circle: Circle;
  /** The open issue's cutoff. */
  publishAt: number;
  value: Schedule;
  onChange(schedule: Schedule): void;
}

export function RhythmFields({ circle, publishAt, value, onChange }: RhythmFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const hasPause = isPaused(value, now);
  const { defaultDate, ...dateRange } = getPauseDateRange(value, circle, publishAt, now);
  return (
    <RowGroup>
      <ChoiceRow
        title={t('rhythm.interval')}
        icon="calendar-sync-outline"
        value={value.intervalWeekCount}
        options={[...intervalWeekCountSchema.values].map((weekCount) => ({
          value: weekCount,
          label: t(`rhythm.intervals.weeks${weekCount}`),
        }))}
        onChange={(intervalWeekCount) => onChange({ ...value, intervalWeekCount })}
      />
      <SwitchRow
        title={t('rhythm.pause.title')}
        subtitle={t(hasPause ? 'rhythm.pause.activeHint' : 'rhythm.pause.hint')}
        icon="pause-circle-outline"
        value={hasPause}
        onChange={(isOn) => onChange({ ...value, pausedUntil: isOn ? defaultDate : null })}
      />
      {hasPause && (
        <DateRow
          {...dateRange}
          title={t('rhythm.pause.until')}
          icon="calendar-end-outline"
          date={value.pausedUntil}
          onChange={(pausedUntil) => onChange({ ...value, pausedUntil })}
        />
      )}
    </RowGroup>
  );
}
