import { useTranslation } from 'react-i18next';

import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { LANGUAGE_OPTIONS } from '@/locales/languageOptions';

import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup, Section } from '../ui/Section';
import { AppearancePicker } from './AppearancePicker';

/** Settings of this phone. They need no connection. */
export function DisplaySection() {
  const { t } = useTranslation();
  const deviceStore = useDeviceStore();
  const selectedLanguage = useDeviceState('language');
  return (
    <Section title={t('settings.sections.display')}>
      <AppearancePicker />
      <RowGroup>
        <ChoiceRow
          title={t('settings.language.title')}
          icon="translate"
          value={selectedLanguage}
          options={[{ value: null, label: t('settings.language.system') }, ...LANGUAGE_OPTIONS]}
          onChange={(language) => deviceStore.setState({ language })}
        />
      </RowGroup>
    </Section>
  );
}
