import { SIGN_IN_CODE_LENGTH, SIGN_IN_RESEND_SECONDS } from '@inkfold/core/contracts/auth';
import { getErrorCode } from '@inkfold/core/errors';
import { SECOND_MS } from '@inkfold/core/time/durations';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeInput } from '@/components/auth/CodeInput';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Icon } from '@/components/ui/Icon';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/data/useAction';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { useNow } from '@/hooks/ui/useNow';
import { showToast } from '@/state/ui/toastStore';

interface CodeScreenProps {
  email: string;
  requestedAt: number;
  onChangeAddress(): void;
}

export function CodeScreen({ email, requestedAt, onChangeAddress }: CodeScreenProps) {
  const { t } = useTranslation();
  const { requestCode, verifyCode } = useSignIn();
  const [code, setCode] = useState('');
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - requestedAt) / SECOND_MS));
  const waitSeconds = SIGN_IN_RESEND_SECONDS - elapsedSeconds;
  useBackHandler(true, onChangeAddress);

  const verification = useAction(
    (enteredCode: string) => verifyCode(email, enteredCode),
    (error) => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      if (getErrorCode(error).startsWith('signIn')) setCode('');
    },
  );
  const resend = useAction(async () => {
    verification.clearError();
    await requestCode(email);
    setCode('');
    showToast(t('auth.code.resent'));
  });

  function changeCode(enteredCode: string) {
    setCode(enteredCode);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH && enteredCode !== code)
      void verification.run(enteredCode);
  }

  function submitCode() {
    if (code.length === SIGN_IN_CODE_LENGTH) void verification.run(code);
    else showToast(t('auth.code.incomplete'));
  }

  return (
    <AuthScreen>
      <FocusedStatusBar style="light" />
      <Icon name="email-fast-outline" size={56} color="accent" />
      <AppText variant="display" color="onHeader" role="heading">
        {t('auth.code.title')}
      </AppText>
      <AppText variant="large" color="onHeaderMuted">
        {t('auth.code.sentTo', { email })}
      </AppText>
      <CodeInput
        label={t('auth.code.label')}
        code={code}
        error={verification.error}
        onChange={changeCode}
      />
      <ErrorBanner error={verification.error ?? resend.error} />
      <Button
        label={t('auth.code.submit')}
        variant="accent"
        isLoading={verification.isPending}
        onPress={submitCode}
      />
      <View>
        <Button
          label={
            waitSeconds > 0
              ? t('auth.code.resendIn', { seconds: waitSeconds })
              : t('auth.code.resend')
          }
          variant="onHeader"
          isDisabled={waitSeconds > 0}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <Button label={t('auth.code.changeAddress')} variant="onHeader" onPress={onChangeAddress} />
      </View>
    </AuthScreen>
  );
}
