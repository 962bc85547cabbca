import { displayNameSchema, updateDisplayNameContract } from '@inkfold/core/contracts/auth';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { useDeviceState } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/data/useAction';
import { useTextField } from '@/hooks/ui/useTextField';
import { endSession } from '@/state/session/Session';

export function NameScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const email = useDeviceState('signedInEmail');
  const nameField = useTextField(displayNameSchema);
  const saving = useAction(async () => {
    const displayName = nameField.validate();
    if (displayName) await services.backend.call(updateDisplayNameContract, { displayName });
  });
  const signingOut = useAction(() => endSession(services, session));

  return (
    <AuthScreen>
      <StatusBar style="light" />
      <Column gap="xs" aria-hidden style={styles.clipping}>
        <AppText variant="heading" color="onSheet">
          {t('auth.name.sampleHeadline')}
        </AppText>
        <AppText variant="quote" color="onSheetMuted" numberOfLines={1}>
          {t('auth.name.byline', {
            name: nameField.text.trim() || t('auth.name.bylinePlaceholder'),
          })}
        </AppText>
      </Column>
      <AppText variant="display" color="onHeader" role="heading">
        {t('auth.name.title')}
      </AppText>
      <AppText variant="large" color="onHeaderMuted">
        {email !== null && `${t('auth.name.newAccount', { email })} `}
        {t('auth.name.message')}
      </AppText>
      <TextField
        {...nameField.inputProps}
        label={t('auth.name.label')}
        placeholder={t('auth.name.placeholder')}
        isOnHeader
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => saving.run()}
      />
      <ErrorBanner error={saving.error ?? signingOut.error} />
      <Button
        label={t('common.continue')}
        variant="accent"
        isLoading={saving.isPending}
        onPress={saving.run}
      />
      <Button
        label={t('auth.name.otherAddress')}
        variant="onHeader"
        isLoading={signingOut.isPending}
        onPress={signingOut.run}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  clipping: {
    marginBottom: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.xs,
    backgroundColor: COLORS.light.sheet,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: '-2deg' }],
  },
});
