import type { Store } from '@inkfold/core/documents/purchase';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction, useToastAction } from '@/hooks/data/useAction';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';

/** Purchases are made under each store's standard terms. */
const TERMS_URLS: Record<Store, string> = {
  apple: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  google: 'https://play.google.com/about/play-terms/',
};

/** What both stores require on a purchase screen: restore, renewal terms, terms of use and privacy. */
export function PlanTerms({ isSubscription }: { isSubscription: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useServices().billing;
  const { purchases } = useSession();
  const termsLink = useToastAction(() => openURL(TERMS_URLS[store]));
  const [restoredCount, setRestoredCount] = useState<number | null>(null);
  const restore = useAction(async () => {
    setRestoredCount(null);
    setRestoredCount(await purchases.restorePurchases());
  });

  return (
    <Column>
      <ErrorBanner error={restore.error} />
      {restoredCount !== null && (
        <Banner
          icon="restore"
          message={t(restoredCount > 0 ? 'plans.restored' : 'plans.nothingToRestore')}
        />
      )}
      <Button
        label={t('plans.restore')}
        icon="restore"
        variant="outline"
        isCompact
        isLoading={restore.isPending}
        onPress={restore.run}
      />
      <AppText variant="small" color="muted">
        {t(isSubscription ? 'plans.terms' : 'plans.termsOnce', {
          store: t(`plans.stores.${store}`),
        })}
      </AppText>
      <Row gap="xs" isWrapping style={styles.links}>
        <Button label={t('plans.termsLink')} variant="plain" isCompact onPress={termsLink.run} />
        <Button
          label={t('plans.privacyLink')}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
