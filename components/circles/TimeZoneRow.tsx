import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/ui/useLanguage';
import { getZoneCity } from '@/locales/createFormatter';
import { searchTimeZones, type TimeZoneMatch } from '@/locales/searchTimeZones';

import { ChoiceRow, type ChoiceOption } from '../ui/ChoiceRow';

function createOption({ timeZone, country, placeName }: TimeZoneMatch): ChoiceOption<string> {
  const label = getZoneCity(timeZone);
  const description = placeName && placeName !== label ? `${placeName} · ${country}` : country;
  return { value: timeZone, label, description };
}

export function TimeZoneRow({
  value,
  onChange,
}: {
  value: string;
  onChange(timeZone: string): void;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const findOptions = (text: string) => searchTimeZones(text, value, language).map(createOption);
  // The phone's own zone can have a name that the list lacks.
  const options = [
    { value, label: getZoneCity(value) },
    ...findOptions('').filter((option) => option.value !== value),
  ];
  return (
    <ChoiceRow
      title={t('circles.form.timeZone')}
      icon="earth"
      search={{ placeholder: t('circles.form.timeZoneSearch'), findOptions }}
      value={value}
      options={options}
      onChange={onChange}
    />
  );
}
