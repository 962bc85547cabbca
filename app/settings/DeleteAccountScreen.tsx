import { deleteAccountContract } from '@inkfold/core/contracts/removal';
import { DELETION_CONSEQUENCES } from '@inkfold/core/legal/legalTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountDeletionOffer } from '@/components/exports/AccountDeletionOffer';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup, Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useUser } from '@/hooks/account/useUser';
import { useAction } from '@/hooks/data/useAction';
import { endSession } from '@/state/session/Session';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

const CONSEQUENCE_ICONS = {
  profile: 'account-outline',
  content: 'fountain-pen-tip',
  soloPapers: 'newspaper-variant-outline',
  papers: 'account-multiple-outline',
  copies: 'printer-outline',
} as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const { data: user } = useUser();
  const isSubscriber = user?.plan === 'plus' || user?.plan === 'club';
  const [keepsEvents, setKeepsEvents] = useState(true);
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t(
        `settings.deletion.${keepsEvents ? 'confirmMessageKeepingEvents' : 'confirmMessage'}`,
      ),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await services.backend.call(deleteAccountContract, { keepsEvents });
    await endSession(services, session);
    showToast(t('settings.deletion.done'));
  });

  return (
    <Screen
      header={<AppBar title={t('settings.deletion.action')} />}
      footer={
        <>
          <ErrorBanner error={deletion.error} />
          <Button
            label={t('settings.deletion.submit')}
            variant="danger"
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        </>
      }
    >
      <AppText>{t('settings.deletion.intro')}</AppText>
      {isSubscriber && (
        <Banner
          tone="warning"
          icon="credit-card-outline"
          message={t('settings.deletion.subscription')}
        />
      )}
      <AccountDeletionOffer />
      <RowGroup>
        <SwitchRow
          title={t('settings.deletion.events.title')}
          subtitle={t(`settings.deletion.events.${keepsEvents ? 'keptHint' : 'deletedHint'}`)}
          value={keepsEvents}
          onChange={setKeepsEvents}
        />
      </RowGroup>
      {DELETION_CONSEQUENCES.map(({ outcome, keys }) => (
        <Section key={outcome} title={t(`settings.deletion.${outcome}`)}>
          <RowGroup>
            {keys.map((key) => (
              <ListRow
                key={key}
                icon={CONSEQUENCE_ICONS[key]}
                title={t(`settings.deletion.${key}.title`)}
                subtitle={t(`settings.deletion.${key}.hint`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Hint icon="timer-sand" text={t('settings.deletion.backups')} />
    </Screen>
  );
}
