import { AppError } from '@inkfold/core/errors';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewEmailForm, type EmailAttempt } from '@/components/settings/NewEmailForm';
import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useEmailChange } from '@/hooks/account/useEmail';
import { showToast } from '@/state/ui/toastStore';

import { CodeScreen } from '../auth/CodeScreen';

/** The step follows stored state, so that the code step survives a restart while the user is in the mail app. */
export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deviceStore = useDeviceStore();
  const pendingChange = useDeviceState('pendingEmailChange');
  const [previousAttempt, setPreviousAttempt] = useState<EmailAttempt>({ email: '' });
  const emailChange = useEmailChange((email) => {
    navigation.dispatch(StackActions.popTo('Tabs'));
    showToast(t('settings.email.confirmed', { email }));
  });

  function returnToForm(attempt: EmailAttempt) {
    setPreviousAttempt(attempt);
    deviceStore.setState({ pendingEmailChange: null });
  }

  async function verifyCode(email: string, code: string) {
    try {
      await emailChange.verifyCode(email, code);
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'emailTaken') throw error;
      returnToForm({ email, takenError: error });
    }
  }

  if (!pendingChange) {
    return <NewEmailForm previousAttempt={previousAttempt} requestCode={emailChange.requestCode} />;
  }
  return (
    <CodeScreen
      {...pendingChange}
      purpose="emailChange"
      requestCode={emailChange.requestCode}
      verifyCode={verifyCode}
      onChangeAddress={() => returnToForm({ email: pendingChange.email })}
    />
  );
}
