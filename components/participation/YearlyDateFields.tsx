import { createYearlessDate, hasYear, omitYear } from '@inkfold/core/calendar/yearlyDates';
import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DateRow } from '@/components/ui/DateTimeRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/ui/useFormatter';

const MONTHS = range(1, 13);
const DAYS = range(1, 32);

interface DateFieldsProps {
  initialDate: string | null;
  /** Gets null while the date is incomplete. */
  onChange(date: string | null): void;
}

/** Neither platform's date picker can hide its year. */
function MonthAndDayRows({ initialDate, onChange }: DateFieldsProps) {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatter();
  const [, initialMonth = null, initialDay = null] = initialDate?.split('-').map(Number) ?? [];
  const [month, setMonth] = useState(initialMonth);
  const [day, setDay] = useState(initialDay);
  const days = DAYS.filter((option) => createYearlessDate(month ?? 1, option));

  function selectDate(nextMonth: number | null, nextDay: number | null) {
    const isDayInMonth = nextDay !== null && createYearlessDate(nextMonth ?? 1, nextDay) !== null;
    setMonth(nextMonth);
    setDay(isDayInMonth ? nextDay : null);
    onChange(nextMonth && nextDay ? createYearlessDate(nextMonth, nextDay) : null);
  }

  return (
    <>
      <ChoiceRow
        title={t('participation.yearlyDate.month')}
        icon="calendar-month-outline"
        value={month}
        options={MONTHS.map((value) => ({ value, label: formatMonthName(value) }))}
        onChange={(nextMonth) => selectDate(nextMonth, day)}
      />
      <ChoiceRow
        title={t('participation.yearlyDate.day')}
        icon="calendar-outline"
        value={day}
        options={days.map((value) => ({ value, label: String(value) }))}
        onChange={(nextDay) => selectDate(month, nextDay)}
      />
    </>
  );
}

interface YearlyDateFieldsProps extends DateFieldsProps {
  title: string;
  today: string;
}

/** A birthday or an anniversary: not in the future, and with an optional year. */
export function YearlyDateFields({ title, today, initialDate, onChange }: YearlyDateFieldsProps) {
  const { t } = useTranslation();
  const [isYearless, setIsYearless] = useState(initialDate !== null && !hasYear(initialDate));
  const [fullDate, setFullDate] = useState(isYearless ? null : initialDate);
  const [isPickerUnchanged, setIsPickerUnchanged] = useState(false);
  const [dateOnOpen] = useState(initialDate);
  const latestDate = fullDate ?? dateOnOpen;

  function selectFullDate(date: string) {
    setIsPickerUnchanged(false);
    setFullDate(date);
    onChange(date);
  }

  // The picker opens on today. Android's dialog reports that value for OK whether or not it was touched.
  function handlePick(date: string) {
    if (fullDate === null && date === today) setIsPickerUnchanged(true);
    else selectFullDate(date);
  }

  function changeIsYearless(nextIsYearless: boolean) {
    setIsPickerUnchanged(false);
    setIsYearless(nextIsYearless);
    onChange(nextIsYearless ? latestDate && omitYear(latestDate) : fullDate);
  }

  return (
    <View>
      {isYearless ? (
        <MonthAndDayRows initialDate={latestDate} onChange={onChange} />
      ) : (
        <DateRow
          icon="calendar-outline"
          title={title}
          date={fullDate}
          maximumDate={today}
          onChange={handlePick}
        />
      )}
      {isPickerUnchanged && (
        <Banner
          message={t('participation.yearlyDate.unchanged')}
          action={{
            label: t('participation.yearlyDate.useToday'),
            onPress: () => selectFullDate(today),
          }}
        />
      )}
      <SwitchRow
        icon="calendar-question-outline"
        title={t('participation.yearlyDate.omitYear')}
        value={isYearless}
        onChange={changeIsYearless}
      />
    </View>
  );
}
