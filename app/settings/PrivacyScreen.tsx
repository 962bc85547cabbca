import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { useToastAction } from '@/hooks/data/useAction';

// The texts restate docs/data-and-privacy.md; change both together.
const TOPICS = [
  { key: 'visibility', icon: 'eye-outline' },
  { key: 'storage', icon: 'database-lock-outline' },
  { key: 'emailReaders', icon: 'email-outline' },
  { key: 'browserGuests', icon: 'gift-outline' },
  { key: 'services', icon: 'earth' },
  { key: 'phone', icon: 'cellphone' },
  { key: 'retention', icon: 'timer-sand' },
  { key: 'deletion', icon: 'trash-can-outline' },
  { key: 'legalBasis', icon: 'file-document-outline' },
  { key: 'rights', icon: 'scale-balance' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { name, postalAddress, email } = useServices().operator;
  const writeEmail = useToastAction(() => openURL(`mailto:${email}`));
  return (
    <Screen header={<AppBar title={t('settings.privacy.title')} />}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('settings.privacy.headline')}
        message={t('settings.privacy.intro')}
      />
      {TOPICS.map(({ key, icon }) => (
        <PrivacyCard
          key={key}
          icon={icon}
          title={t(`settings.privacy.${key}.title`)}
          text={t(`settings.privacy.${key}.text`)}
        />
      ))}
      <PrivacyCard
        icon="domain"
        title={t('settings.privacy.operator.title')}
        text={t('settings.privacy.operator.text')}
      >
        <AppText variant="strong" selectable>
          {[name, postalAddress, email].join('\n')}
        </AppText>
        <Button
          label={t('settings.privacy.operator.contact')}
          icon="email-outline"
          variant="outline"
          onPress={() => void writeEmail.run()}
        />
      </PrivacyCard>
    </Screen>
  );
}
