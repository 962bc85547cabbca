import { MAX_COUNTRY_COUNT } from '@inkfold/core/contracts/circles';
import type { Circle } from '@inkfold/core/documents/circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useAction } from '@/hooks/data/useAction';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { getCountryName, searchCountries } from '@/locales/countries';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { SheetRow } from '../ui/SheetRow';
import { Row } from '../ui/Stack';

const MAX_MATCH_COUNT = 5;

function CountriesForm({ circle, onSaved }: { circle: Circle; onSaved(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateCircle = useUpdateCircle(circle.id);
  const [countries, setCountries] = useState(circle.countries);
  const [search, setSearch] = useState('');
  const saving = useAction(() => updateCircle({ countries }).then(onSaved));
  const isSearching = search.trim() !== '';
  const matches = (isSearching ? searchCountries(search, language) : [])
    .filter((code) => !countries.includes(code))
    .slice(0, MAX_MATCH_COUNT);

  function addCountry(code: string) {
    setCountries([...countries, code]);
    setSearch('');
  }

  return (
    <>
      <AppText color="muted">{t('circleSettings.countries.hint')}</AppText>
      {countries.length > 0 && (
        <Row gap="sm" isWrapping>
          {countries.map((code) => {
            const name = getCountryName(code, language);
            return (
              <Chip
                key={code}
                label={name}
                spokenLabel={t('circleSettings.countries.remove', { name })}
                icon="close"
                onPress={() => setCountries(countries.filter((other) => other !== code))}
              />
            );
          })}
        </Row>
      )}
      {countries.length >= MAX_COUNTRY_COUNT ? (
        <Banner message={t('circleSettings.countries.limit', { limit: MAX_COUNTRY_COUNT })} />
      ) : (
        <SearchField
          placeholder={t('circleSettings.countries.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {isSearching && (
        <View>
          {matches.map((code) => (
            <ListRow
              key={code}
              title={getCountryName(code, language)}
              trailing={<Icon name="plus-circle-outline" color="primary" />}
              onPress={() => addCountry(code)}
            />
          ))}
          {matches.length === 0 && <AppText color="muted">{t('common.noMatches')}</AppText>}
        </View>
      )}
      <ErrorBanner error={saving.error} />
      <Button label={t('common.save')} isLoading={saving.isPending} onPress={saving.run} />
    </>
  );
}

export function CountriesRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const names = circle.countries.map((code) => getCountryName(code, language));
  return (
    <SheetRow
      title={t('circleSettings.countries.title')}
      subtitle={names.join(', ') || t('circleSettings.countries.none')}
      icon="party-popper"
    >
      {(closeSheet) => <CountriesForm circle={circle} onSaved={closeSheet} />}
    </SheetRow>
  );
}
