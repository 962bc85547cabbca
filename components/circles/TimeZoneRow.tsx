import type { Language } from '@inkfold/core/primitives';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/ui/useLanguage';
import { getCountryName } from '@/locales/countries';
import { getZoneCity } from '@/locales/createFormatter';

import { ChoiceRow, type ChoiceOption } from '../ui/ChoiceRow';

/** The zone data names places in English only. */
const GERMAN_KEYWORDS: Record<string, string> = {
  'Europe/Berlin': 'Deutschland München Köln',
  'Europe/Vienna': 'Österreich Wien',
  'Europe/Zurich': 'Schweiz Genf Bern',
  'Europe/Rome': 'Italien Rom Südtirol',
  'Europe/Paris': 'Frankreich',
  'Europe/Madrid': 'Spanien',
  'Europe/Warsaw': 'Polen Warschau',
  'Europe/Prague': 'Tschechien Prag',
  'Europe/Brussels': 'Belgien Brüssel',
  'Europe/Istanbul': 'Türkei',
};

/** The current zone comes first, then those of its region. */
function listOptions(currentZone: string, language: Language): ChoiceOption<string>[] {
  const current = timeZones.find((zone) => zone.group.includes(currentZone));
  const [region] = currentZone.split('/');
  const isNearby = ({ name }: { name: string }) => Number(name.startsWith(`${region}/`));
  const otherOptions = timeZones
    .filter((zone) => zone.name !== currentZone)
    .sort(
      (first, second) =>
        isNearby(second) - isNearby(first) || first.name.localeCompare(second.name),
    )
    .map((zone) => ({
      value: zone.name,
      label: getZoneCity(zone.name),
      description: getCountryName(zone.countryCode, language, zone.countryName),
      keywords: [
        ...zone.mainCities,
        zone.alternativeName,
        zone.countryName,
        GERMAN_KEYWORDS[zone.name],
      ].join(' '),
    }));
  const keywords = [...(current?.mainCities ?? []), GERMAN_KEYWORDS[currentZone]].join(' ');
  return [{ value: currentZone, label: getZoneCity(currentZone), keywords }, ...otherOptions];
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
  const options = useMemo(() => listOptions(value, language), [value, language]);
  return (
    <ChoiceRow
      title={t('circles.form.timeZone')}
      icon="earth"
      searchPlaceholder={t('circles.form.timeZoneSearch')}
      value={value}
      options={options}
      onChange={onChange}
    />
  );
}
