import { SPECIAL_EDITION_HOUR } from '@inkfold/core/time/schedule';
import { useTranslation } from 'react-i18next';

import type { EditionFormState } from '@/hooks/special-edition/useEditionForm';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { TimeZoneRow } from '../circles/TimeZoneRow';
import { Banner } from '../ui/Banner';
import { DateRow } from '../ui/DateTimeRow';
import { Hint } from '../ui/Hint';
import { RowGroup, Section } from '../ui/Section';

export function EditionScheduleFields({ form }: { form: EditionFormState }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  return (
    <Section title={t('specialEdition.form.schedule')}>
      <RowGroup>
        <DateRow
          {...form.dateRange}
          title={t('specialEdition.form.date')}
          icon="calendar-heart"
          date={form.options.editionDate}
          onChange={(editionDate) => form.updateOptions({ editionDate })}
        />
        <TimeZoneRow
          value={form.options.timeZone}
          onChange={(timeZone) => form.updateOptions({ timeZone })}
        />
      </RowGroup>
      {form.dateError && (
        <Banner tone="danger" icon="alert-circle-outline" message={form.dateError} />
      )}
      <Hint
        icon="clock-outline"
        text={t('specialEdition.form.dateHint', { time: formatClockTime(SPECIAL_EDITION_HOUR) })}
      />
      <Hint icon="printer-outline" text={t('specialEdition.form.printingAdvice')} />
    </Section>
  );
}
