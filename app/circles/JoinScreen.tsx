import { inviteCodeSchema } from '@inkfold/core/contracts/invites';
import { formatInviteCode } from '@inkfold/core/invites/inviteCode';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvitationCard } from '@/components/circles/InvitationCard';
import {
  EditionInviteState,
  isEarlyGiftError,
  isEditionTimingError,
} from '@/components/special-edition/EditionInviteState';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PaperIllustration } from '@/components/ui/PaperIllustration';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useCircleSummary } from '@/hooks/circles/useCircleSummary';
import { useJoinCircle } from '@/hooks/circles/useJoinCircle';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import { useTextField } from '@/hooks/ui/useTextField';

const EXAMPLE_CODE = 'K7QM-4XTD';

export function JoinScreen({ route }: StaticScreenProps<{ code?: string }>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getSummary = useCircleSummary();
  const { invitation, lookup, join, resetInvitation } = useJoinCircle();
  const codeField = useTextField(inviteCodeSchema, '', t('circles.joining.malformed'));
  const isGiftCode = invitation?.preview.isGift ?? isEarlyGiftError(lookup.error);
  const header = <AppBar title={t(`circles.joining.${isGiftCode ? 'giftTitle' : 'title'}`)} />;

  const lookUpLinkedCode = useEffectEvent((code: string) => {
    codeField.setText(formatInviteCode(code));
    void lookup.run(code);
  });
  useEffect(() => {
    if (route.params.code) lookUpLinkedCode(route.params.code);
  }, [route.params]);

  function changeCode(text: string) {
    lookup.clearError();
    codeField.setText(text);
  }

  function lookUpTypedCode() {
    const code = codeField.validate();
    if (code) void lookup.run(code);
  }

  if (isEditionTimingError(lookup.error)) {
    return (
      <Screen header={header}>
        <EditionInviteState
          error={lookup.error}
          onRetry={lookUpTypedCode}
          onReset={lookup.clearError}
        />
      </Screen>
    );
  }

  if (invitation) {
    const { name, style, isGift, isFull, isSpecialEdition } = invitation.preview;
    const joinLabel = t(isGift ? 'circles.joining.openGift' : 'circles.joining.confirm');
    return (
      <Screen
        header={header}
        footer={
          <>
            {isFull && !join.error && (
              <Banner
                tone="warning"
                icon="account-alert-outline"
                message={t('errors.circleFull')}
              />
            )}
            <ErrorBanner error={join.error} />
            <Button
              label={isFull ? t('common.retry') : joinLabel}
              variant={isFull ? 'outline' : 'primary'}
              isLoading={join.isPending}
              onPress={() => join.run(invitation.code)}
            />
            <Button
              label={t('circles.joining.otherCode')}
              variant="plain"
              isCompact
              onPress={resetInvitation}
            />
          </>
        }
      >
        <InvitationCard
          title={name}
          styleId={style}
          banner={t(isGift ? 'circles.joining.gift' : 'circles.joining.invited')}
        >
          <Icon
            name={isSpecialEdition ? 'gift-outline' : 'account-group'}
            size={72}
            color="accent"
          />
          {!isGift && (
            <AppText variant="quote" color="onSheet" isCentered>
              {t(isSpecialEdition ? 'circles.invite.guestPitch' : 'circles.invite.pitch')}
            </AppText>
          )}
          <AppText variant="small" color="onSheetMuted" isCentered>
            {getSummary(invitation.preview)}
          </AppText>
        </InvitationCard>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('circles.joining.find')}
          isLoading={lookup.isPending}
          onPress={lookUpTypedCode}
        />
      }
    >
      <Column style={styles.illustration}>
        <PaperIllustration icon="ticket-confirmation-outline" />
      </Column>
      <AppText color="muted" isCentered>
        {t('circles.joining.message')}
      </AppText>
      <TextField
        {...codeField.inputProps}
        onChangeText={changeCode}
        error={lookup.error ? getErrorMessage(lookup.error) : codeField.inputProps.error}
        label={t('circles.joining.label')}
        placeholder={EXAMPLE_CODE}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={lookUpTypedCode}
        style={styles.codeInput}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: SPACING.md },
  codeInput: { fontSize: 24, fontWeight: '700', letterSpacing: 2, textAlign: 'center' },
});
