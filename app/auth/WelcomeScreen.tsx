import { emailSchema } from '@inkfold/core/contracts/auth';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { WelcomeCovers } from '@/components/auth/WelcomeCovers';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Hint } from '@/components/ui/Hint';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { APP_FONTS } from '@/constants/fonts';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useDeviceState } from '@/context/DeviceStoreContext';
import { useShareInbox } from '@/context/ShareInboxContext';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useAction } from '@/hooks/data/useAction';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { useTextField } from '@/hooks/ui/useTextField';

export function WelcomeScreen({ initialEmail }: { initialEmail: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isInvited = useDeviceState('pendingInviteCode') !== null;
  const hasShare = useStore(useShareInbox().store, (state) => state.isNew);
  const { requestCode } = useSignIn();
  const emailField = useTextField(emailSchema, initialEmail, t('auth.emailInvalid'));
  const request = useAction(async () => {
    const email = emailField.validate();
    if (email) await requestCode(email);
  });

  function changeEmail(text: string) {
    request.clearError();
    emailField.setText(text);
  }

  return (
    <AuthScreen>
      <FocusedStatusBar style="light" />
      <WelcomeCovers />
      <Column gap="xs">
        <AppText color="onHeader" role="heading" allowFontScaling={false} style={styles.wordmark}>
          Inkfold
          <AppText color="accent" allowFontScaling={false} style={styles.wordmark}>
            .
          </AppText>
        </AppText>
        <AppText variant="large" color="onHeaderMuted">
          {t('auth.tagline')}
        </AppText>
      </Column>
      {isInvited && <Banner icon="email-open-heart-outline" message={t('auth.invited')} />}
      {hasShare && <Banner icon="tray-arrow-down" message={t('share.welcome')} />}
      <TextField
        {...emailField.inputProps}
        onChangeText={changeEmail}
        error={request.error ? getErrorMessage(request.error) : emailField.inputProps.error}
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon="email-outline"
        isOnHeader
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => request.run()}
      />
      <Button
        label={t(request.error ? 'common.retry' : 'auth.sendCode')}
        variant="accent"
        isLoading={request.isPending}
        onPress={request.run}
      />
      <View>
        <Touchable
          label={`${t('auth.termsNotice')} ${t('auth.terms')}`}
          role="link"
          onPress={() => navigation.navigate('Terms')}
          style={styles.link}
        >
          <AppText variant="small" color="onHeaderMuted" isCentered>
            {t('auth.termsNotice')}{' '}
            <AppText variant="small" color="onHeader" style={styles.underlined}>
              {t('auth.terms')}
            </AppText>
          </AppText>
        </Touchable>
        <Button
          label={t('auth.sample')}
          icon="book-open-page-variant-outline"
          variant="onHeader"
          isCompact
          onPress={() => navigation.navigate('SampleIssue')}
        />
        <Touchable
          label={t('auth.privacy')}
          role="link"
          onPress={() => navigation.navigate('Privacy')}
          style={styles.link}
        >
          <Hint icon="lock-outline" color="onHeaderMuted" text={t('auth.privacy')} isCentered />
        </Touchable>
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { fontFamily: APP_FONTS.wordmark, fontSize: 46, lineHeight: 56 },
  underlined: { textDecorationLine: 'underline' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
