import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { SubscriptionSection } from '@/components/plans/SubscriptionSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { AppText } from '@/components/ui/AppText';
import { OfflineBanner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useUser } from '@/hooks/account/useUser';
import { useOwnSubscriptions } from '@/hooks/plans/useOwnPurchases';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { data: user } = useUser();
  const subscriptions = useOwnSubscriptions();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <OfflineBanner blocksChanges />
      {user && <ProfileSection user={user} />}
      {subscriptions.map((purchase) => (
        <SubscriptionSection key={purchase.id} purchase={purchase} />
      ))}
      {user && <NotificationSection user={user} />}
      <DisplaySection />
      <AboutSection />
      <AccountSection />
      <AppText variant="small" color="muted" isCentered>
        {t('settings.version', { version })}
      </AppText>
    </Screen>
  );
}
