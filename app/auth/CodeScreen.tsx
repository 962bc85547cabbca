import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
  SIGN_IN_RESEND_SECONDS,
} from '@inkfold/core/contracts/auth';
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
import { useAction } from '@/hooks/data/useAction';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { useNow } from '@/hooks/ui/useNow';
import type { PendingCode } from '@/state/session/deviceStore';
import { showToast } from '@/state/ui/toastStore';

const STEP_ICONS = {
  sent: 'email-fast-outline',
  earlier: 'email-outline',
  expired: 'clock-alert-outline',
} as const;

interface CodeScreenProps extends PendingCode {
  purpose: 'signIn' | 'emailChange';
  /** Resolves to whether a code was sent. */
  requestCode(email: string): Promise<boolean>;
  verifyCode(email: string, code: string): Promise<void>;
  onChangeAddress(): void;
}

export function CodeScreen({
  email,
  requestedAt,
  isEarlierCode,
  purpose,
  requestCode,
  verifyCode,
  onChangeAddress,
}: CodeScreenProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - requestedAt) / SECOND_MS));
  const waitSeconds = SIGN_IN_RESEND_SECONDS - elapsedSeconds;
  const isExpired = elapsedSeconds >= SIGN_IN_CODE_VALIDITY_MINUTES * 60;
  const validStep = isEarlierCode ? 'earlier' : 'sent';
  const step = isExpired ? 'expired' : validStep;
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
    const isSent = await requestCode(email);
    setCode('');
    if (isSent) showToast(t('auth.code.resent'));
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
      <Icon name={STEP_ICONS[step]} size={56} color="accent" />
      <AppText variant="display" color="onHeader" role="heading">
        {t(`auth.code.${step}.title`)}
      </AppText>
      <AppText variant="large" color="onHeaderMuted">
        {t(`auth.code.${step}.message`, { email })}
      </AppText>
      {!isExpired && (
        <CodeInput
          label={t(`auth.code.${purpose}.label`)}
          code={code}
          error={verification.error}
          onChange={changeCode}
        />
      )}
      <ErrorBanner error={verification.error ?? resend.error} />
      {!isExpired && (
        <Button
          label={t(`auth.code.${purpose}.submit`)}
          variant="accent"
          isLoading={verification.isPending}
          onPress={submitCode}
        />
      )}
      <View>
        <Button
          label={
            waitSeconds > 0
              ? t('auth.code.resendIn', { seconds: waitSeconds })
              : t('auth.code.resend')
          }
          variant={isExpired ? 'accent' : 'onHeader'}
          isDisabled={waitSeconds > 0}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <Button
          label={t(`auth.code.${purpose}.changeAddress`)}
          variant="onHeader"
          onPress={onChangeAddress}
        />
      </View>
    </AuthScreen>
  );
}
