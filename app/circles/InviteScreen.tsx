import { getInviteContract, regenerateInviteContract } from '@inkfold/core/contracts/invites';
import { isCircleFull } from '@inkfold/core/documents/circle';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { formatInviteCode } from '@inkfold/core/invites/inviteCode';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvitationCard, InviteCode } from '@/components/circles/InvitationCard';
import { InvitationSkeleton } from '@/components/circles/InvitationSkeleton';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/context/ServicesContext';
import { useCircle, type OwnCircle } from '@/hooks/circles/useCircles';
import { useInvite } from '@/hooks/circles/useInvite';
import { useAction } from '@/hooks/data/useAction';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

function Invitation({ circle, membership, header }: OwnCircle & { header: ReactNode }) {
  const { t } = useTranslation();
  const { backend, textSharing } = useServices();
  const { formatInstantDate } = useFormatter();
  const navigation = useNavigation();
  const circleId = circle.id;
  const invite = useInvite(circle, {
    kind: 'member',
    getInvite: () => backend.call(getInviteContract, { circleId }),
    regenerateInvite: () => backend.call(regenerateInviteContract, { circleId }),
  });
  const sharing = useAction((message: string) =>
    textSharing.shareText(t('circles.invite.subject', { name: circle.name }), message),
  );

  async function confirmRegeneration() {
    const isConfirmed = await requestConfirmation({
      title: t('circles.invite.regenerateTitle'),
      message: t('circles.invite.regenerateMessage'),
      confirmLabel: t('circles.invite.regenerate'),
    });
    if (isConfirmed) await invite.regenerate();
  }

  if (!invite.data) {
    return (
      <Screen header={header}>
        <LoadingState
          state={invite}
          skeleton={<InvitationSkeleton isRegenerating={invite.isRegenerating} />}
        />
      </Screen>
    );
  }
  const { link, expiresAt } = invite.data;
  const code = formatInviteCode(invite.data.code);
  const message = t(
    circle.isSpecialEdition ? 'circles.invite.guestMessage' : 'circles.invite.message',
    { name: circle.name, link, code },
  );

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showToast(t('circles.invite.copied'));
  }

  const footer = (
    <>
      <ErrorBanner error={invite.regenerationError ?? sharing.error} />
      <Button
        label={t('circles.invite.share')}
        icon="share-variant"
        onPress={() => sharing.run(message)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {isCircleFull(circle) && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          message={t('circles.invite.full', { limit: circle.memberLimit })}
          action={{
            label: t('circles.invite.seePlans'),
            onPress: () => navigation.navigate('Plans', { circleId }),
          }}
        />
      )}
      <InvitationCard
        title={circle.name}
        styleId={circle.style}
        banner={t(circle.isSpecialEdition ? 'circles.invite.guestBanner' : 'circles.invite.banner')}
      >
        <AppText variant="quote" color="onSheet" isCentered>
          {t(circle.isSpecialEdition ? 'circles.invite.guestPitch' : 'circles.invite.pitch')}
        </AppText>
        <InviteCode
          link={link}
          code={code}
          qrLabel={t('circles.invite.qrLabel')}
          caption={t('circles.invite.validUntil', { date: formatInstantDate(expiresAt) })}
        />
      </InvitationCard>
      <Column style={styles.actions}>
        <Button
          label={t('circles.invite.copy')}
          icon="content-copy"
          variant="outline"
          onPress={copyCode}
        />
        {isEditorRole(membership.role) && (
          <Button
            label={t('circles.invite.regenerate')}
            variant="plain"
            onPress={confirmRegeneration}
          />
        )}
      </Column>
    </Screen>
  );
}

export function InviteScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { circleId } = route.params;
  const ownCircle = useCircle(circleId);
  const membersButton = (
    <IconButton
      icon="account-multiple-outline"
      label={t('circles.invite.members')}
      onPress={() => navigation.navigate('Members', { circleId })}
    />
  );
  const header = <AppBar title={t('circles.invite.title')} trailing={membersButton} />;
  if (ownCircle.data) return <Invitation {...ownCircle.data} header={header} />;
  return (
    <Screen header={header}>
      <LoadingState state={ownCircle} skeleton={<InvitationSkeleton />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
