import { getGiftCardPdfContract } from '@inkfold/core/contracts/pdf';
import {
  getGiftInviteContract,
  regenerateGiftInviteContract,
} from '@inkfold/core/contracts/specialEditions';
import type { Circle } from '@inkfold/core/documents/circle';
import { formatInviteCode } from '@inkfold/core/invites/inviteCode';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { InvitationCard, InviteCode } from '@/components/circles/InvitationCard';
import { InvitationSkeleton } from '@/components/circles/InvitationSkeleton';
import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/context/ServicesContext';
import { useInvite } from '@/hooks/circles/useInvite';
import { useAction } from '@/hooks/data/useAction';
import { usePdfDelivery, type Delivery } from '@/hooks/issues/usePdfDelivery';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { requestConfirmation } from '@/state/ui/confirmationStore';

function Gift({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const { backend, textSharing, getDeviceLocale } = useServices();
  const { formatInstantDate } = useFormatter();
  const { deliverPdf } = usePdfDelivery();
  const { id: circleId, name, honoree, openIssue } = circle;
  const invite = useInvite(circle, {
    kind: 'gift',
    getInvite: () => backend.call(getGiftInviteContract, { circleId }),
    regenerateInvite: () => backend.call(regenerateGiftInviteContract, { circleId }),
  });

  async function deliverCard(delivery: Delivery) {
    const { paperSize } = getDeviceLocale();
    await deliverPdf(await backend.call(getGiftCardPdfContract, { circleId, paperSize }), delivery);
  }

  const cardPrinting = useAction(() => deliverCard('print'));
  const cardSharing = useAction(() => deliverCard('share'));
  const linkSharing = useAction((message: string) =>
    textSharing.shareText(t('specialEdition.gift.subject', { name }), message),
  );

  async function confirmRegeneration() {
    const isConfirmed = await requestConfirmation({
      title: t('specialEdition.gift.regenerateTitle'),
      message: t('specialEdition.gift.regenerateMessage'),
      confirmLabel: t('specialEdition.gift.regenerate'),
      isDestructive: true,
    });
    if (isConfirmed) await invite.regenerate();
  }

  if (!invite.data) {
    const skeleton = <InvitationSkeleton isRegenerating={invite.isRegenerating} />;
    return <LoadingState state={invite} skeleton={skeleton} />;
  }
  const { link } = invite.data;
  const code = formatInviteCode(invite.data.code);
  const caption = openIssue
    ? t('specialEdition.gift.opensOn', { date: formatInstantDate(openIssue.publishAt) })
    : t('specialEdition.gift.opensNow');

  return (
    <>
      <InvitationCard title={name} styleId={circle.style} banner={t('circles.joining.gift')}>
        <AppText variant="quote" color="onSheet" isCentered>
          {t('specialEdition.gift.pitch', { honoree })}
        </AppText>
        <InviteCode
          link={link}
          code={code}
          qrLabel={t('specialEdition.gift.qrLabel')}
          caption={caption}
        />
      </InvitationCard>
      <Column style={styles.actions}>
        <Hint icon="gift-outline" text={t('specialEdition.gift.explanation', { honoree })} />
        <ErrorBanner
          error={
            cardPrinting.error ?? cardSharing.error ?? linkSharing.error ?? invite.regenerationError
          }
        />
        <Button
          label={t('specialEdition.gift.print')}
          icon="printer-outline"
          isLoading={cardPrinting.isPending}
          onPress={cardPrinting.run}
        />
        <Button
          label={t('specialEdition.gift.share')}
          icon="share-variant"
          variant="outline"
          onPress={() => linkSharing.run(t('specialEdition.gift.message', { name, link, code }))}
        />
        <Button
          label={t('specialEdition.gift.sharePdf')}
          icon="file-document-outline"
          variant="outline"
          isLoading={cardSharing.isPending}
          onPress={cardSharing.run}
        />
        <Button
          label={t('specialEdition.gift.regenerate')}
          variant="plain"
          onPress={confirmRegeneration}
        />
      </Column>
    </>
  );
}

export function GiftScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const title = t('specialEdition.gift.title');
  return (
    <CircleGate circleId={route.params.circleId} title={title} isForEditors>
      {({ circle }) => (
        <Screen header={<AppBar title={title} />}>
          <Gift circle={circle} />
        </Screen>
      )}
    </CircleGate>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
