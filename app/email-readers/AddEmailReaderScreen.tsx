import { displayNameSchema, emailSchema } from '@inkfold/core/contracts/auth';
import {
  addEmailReaderContract,
  orderEmailCopyContract,
  type MailFormat,
} from '@inkfold/core/contracts/emailReaders';
import type { Circle } from '@inkfold/core/documents/circle';
import { getPaperSize } from '@inkfold/core/getPaperSize';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { MailFormatRows } from '@/components/email-readers/MailFormatRows';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';
import { useRefreshEmailReaders } from '@/hooks/email-readers/useEmailReaders';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useTextField } from '@/hooks/ui/useTextField';
import { showToast } from '@/state/ui/toastStore';

interface ReaderFormProps {
  circle: Circle;
  title: string;
  isOwnCopy: boolean;
}

function ReaderForm({ circle, title, isOwnCopy }: ReaderFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const circleId = circle.id;
  const refreshReaders = useRefreshEmailReaders(circleId);
  const nameField = useTextField(displayNameSchema);
  const emailField = useTextField(emailSchema, '', t('auth.emailInvalid'));
  const [format, setFormat] = useState<MailFormat>({
    paperSize: getPaperSize(circle.countries[0]),
    isLargePrint: false,
  });
  useDiscardGuard(nameField.text !== '' || emailField.text !== '');

  const saving = useAction(async () => {
    const email = emailField.validate();
    const name = isOwnCopy ? undefined : nameField.validate();
    if (email === null || name === null) return;
    const request = { circleId, email, ...format };
    await (name === undefined
      ? backend.call(orderEmailCopyContract, request)
      : backend.call(addEmailReaderContract, { ...request, name }));
    await refreshReaders();
    showToast(t('emailReaders.confirmationSent', { email }));
    navigation.dispatch(StackActions.popTo('EmailReaders', { circleId }));
  });

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        label={t('emailReaders.form.submit')}
        variant="accent"
        isLoading={saving.isPending}
        onPress={saving.run}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={title} />} footer={footer}>
      <AppText color="muted">
        {t(isOwnCopy ? 'emailReaders.form.ownHint' : 'emailReaders.form.readerHint')}
      </AppText>
      {!isOwnCopy && (
        <TextField
          {...nameField.inputProps}
          label={t('emailReaders.form.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      <TextField
        {...emailField.inputProps}
        label={t('emailReaders.form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isOwnCopy ? 'email' : 'off'}
      />
      <RowGroup>
        <MailFormatRows format={format} onChange={setFormat} />
      </RowGroup>
    </Screen>
  );
}

export function AddEmailReaderScreen({
  route,
}: StaticScreenProps<{ circleId: string; isOwnCopy: boolean }>) {
  const { t } = useTranslation();
  const { circleId, isOwnCopy } = route.params;
  const title = t(isOwnCopy ? 'emailReaders.order' : 'emailReaders.add');
  return (
    <CircleGate circleId={circleId} title={title} isForEditors={!isOwnCopy}>
      {({ circle }) => <ReaderForm circle={circle} title={title} isOwnCopy={isOwnCopy} />}
    </CircleGate>
  );
}
