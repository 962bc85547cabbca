import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useOwnEmail } from '@/hooks/account/useEmail';
import { countUnsentWork } from '@/state/session/countUnsentWork';
import { endSession } from '@/state/session/Session';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { ActionRow } from '../ui/ActionRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const session = useSession();
  const email = useOwnEmail();

  async function signOut() {
    const count = countUnsentWork(session);
    const hasUnsentWork = count > 0;
    const consequence = hasUnsentWork
      ? t('settings.signOut.unsentMessage', { count })
      : t('settings.signOut.message');
    const mailboxNote = email
      ? t('settings.signOut.mailbox', { email })
      : t('settings.signOut.unknownMailbox');
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: `${consequence}\n\n${mailboxNote}`,
      confirmLabel: t(hasUnsentWork ? 'settings.signOut.confirmLoss' : 'settings.signOut.action'),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) await endSession(services, session);
  }

  return (
    <Section title={t('settings.sections.account')}>
      <RowGroup>
        <ListRow
          title={t('settings.email.title')}
          subtitle={email ?? t('settings.email.unknown')}
          icon="email-outline"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          title={t('settings.blocks.title')}
          icon="account-cancel-outline"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          title={t('dataExport.account.title')}
          subtitle={t('dataExport.account.hint')}
          icon="download-outline"
          onPress={() => navigation.navigate('DataExport', {})}
        />
        <ActionRow title={t('settings.signOut.action')} icon="logout" performAction={signOut} />
        <ListRow
          title={t('settings.deletion.action')}
          icon="trash-can-outline"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
