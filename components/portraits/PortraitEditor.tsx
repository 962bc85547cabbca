import type { Membership } from '@inkfold/core/documents/membership';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePortraitUpload, useRemovePortraits } from '@/hooks/circles/usePortraits';
import { useAction } from '@/hooks/data/useAction';
import { useIsOnline } from '@/hooks/data/useIsOnline';

import { MemberAvatar } from '../circles/MemberAvatar';
import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner, OfflineBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';

const PREVIEW_SIZE = 132;

/** Sets or removes the portrait of all of `memberships`, which are the user's own. */
export function PortraitEditor({
  memberships,
  message,
}: {
  memberships: Membership[];
  message: string;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const portraitMemberships = memberships.filter(({ portrait }) => portrait);
  const shownMembership = portraitMemberships[0] ?? memberships[0];
  const upload = usePortraitUpload(memberships.map(({ circleId }) => circleId));
  const removePortraits = useRemovePortraits();
  const removal = useAction(() => removePortraits(portraitMemberships, t('portraits.removeTitle')));
  const isDisabled = !isOnline || upload.isPending || removal.isPending;
  return (
    <Column>
      <OfflineBanner blocksChanges />
      <Column gap="lg" style={styles.preview}>
        {shownMembership && <MemberAvatar member={shownMembership} size={PREVIEW_SIZE} />}
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </Column>
      {upload.isPermissionDenied && (
        <Banner tone="warning" message={t('portraits.permissionDenied')} />
      )}
      <ErrorBanner error={upload.error ?? removal.error} />
      <Button
        label={t('portraits.choose')}
        icon="image-plus-outline"
        isLoading={upload.isPending}
        isDisabled={!isOnline || removal.isPending}
        onPress={() => upload.run('library')}
      />
      <Button
        label={t('portraits.take')}
        icon="camera-outline"
        variant="outline"
        isDisabled={isDisabled}
        onPress={() => upload.run('camera')}
      />
      {portraitMemberships.length > 0 && (
        <Button
          label={t('portraits.remove')}
          variant="plainDanger"
          isDisabled={isDisabled}
          onPress={removal.run}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', padding: SPACING.md } });
