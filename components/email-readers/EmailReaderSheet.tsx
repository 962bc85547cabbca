import {
  removeEmailReaderContract,
  resendReaderMailContract,
  setEmailReaderFormatContract,
  type EmailReader,
} from '@inkfold/core/contracts/emailReaders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useRefreshEmailReaders } from '@/hooks/email-readers/useEmailReaders';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { ActionRow } from '../ui/ActionRow';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { MailFormatRows } from './MailFormatRows';
import { ReaderStatusPill } from './ReaderStatusPill';

interface EmailReaderSheetProps {
  circleId: string;
  reader: EmailReader;
  isOpen: boolean;
  onClose(): void;
}

function ReaderActions({ circleId, reader, onClose }: EmailReaderSheetProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const refreshReaders = useRefreshEmailReaders(circleId);
  const { name, email, status, paperSize, isLargePrint } = reader;
  const request = { circleId, readerId: reader.id };
  const [format, setFormat] = useOptimisticValue({ paperSize, isLargePrint }, async (newFormat) => {
    await backend.call(setEmailReaderFormatContract, { ...request, ...newFormat });
    await refreshReaders();
  });

  async function resendMail() {
    await backend.call(resendReaderMailContract, request);
    await refreshReaders();
    if (status === 'unconfirmed') showToast(t('emailReaders.confirmationSent', { email }));
  }

  async function removeReader() {
    const isConfirmed = await requestConfirmation({
      title: t('emailReaders.removeTitle', { name }),
      message: t('emailReaders.removeMessage', { email }),
      confirmLabel: t('emailReaders.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.call(removeEmailReaderContract, request);
    onClose();
    showToast(t('emailReaders.removed', { name }));
    await refreshReaders();
  }

  return (
    <View>
      {(status === 'unconfirmed' || status === 'failed') && (
        <ActionRow
          title={t(status === 'failed' ? 'emailReaders.retry' : 'emailReaders.resendConfirmation')}
          icon="email-outline"
          performAction={resendMail}
        />
      )}
      <MailFormatRows format={format} onChange={setFormat} />
      <ActionRow
        title={t('emailReaders.remove')}
        icon="account-remove-outline"
        isDestructive
        performAction={removeReader}
      />
    </View>
  );
}

/** The state of one reader's delivery, and what can be changed about it. */
export function EmailReaderSheet(props: EmailReaderSheetProps) {
  const { t } = useTranslation();
  const { reader, isOpen, onClose } = props;
  const explanation = reader.status === 'failed' && reader.willRetry ? 'willRetry' : reader.status;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={reader.name}>
      <Column gap="sm">
        <AppText selectable>{reader.email}</AppText>
        <ReaderStatusPill reader={reader} />
        <AppText variant="small" color="muted">
          {t(`emailReaders.explanations.${explanation}`)}
        </AppText>
      </Column>
      <ReaderActions key={reader.id} {...props} />
    </Sheet>
  );
}
