import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';

// The texts restate docs/data-and-privacy.md; change both together.
const TOPICS = [
  { key: 'visibility', icon: 'eye-outline' },
  { key: 'storage', icon: 'database-lock-outline' },
  { key: 'services', icon: 'earth' },
  { key: 'phone', icon: 'cellphone' },
  { key: 'retention', icon: 'timer-sand' },
  { key: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<AppBar title={t('settings.privacy.title')} />}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('settings.privacy.headline')}
        message={t('settings.privacy.intro')}
      />
      {TOPICS.map(({ key, icon }) => (
        <Card key={key}>
          <Row gap="sm">
            <Icon name={icon} color="primary" />
            <AppText variant="subheading" role="heading">
              {t(`settings.privacy.${key}.title`)}
            </AppText>
          </Row>
          <AppText>{t(`settings.privacy.${key}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
