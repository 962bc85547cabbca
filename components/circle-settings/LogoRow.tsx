import type { Circle, CircleKind } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useAction } from '@/hooks/data/useAction';
import { uploadCirclePhoto } from '@/state/photos/uploadCirclePhoto';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SheetRow } from '../ui/SheetRow';
import { StoredPhoto } from '../ui/StoredPhoto';

const MAX_LOGO_WIDTH = 240;
const MAX_LOGO_HEIGHT = 120;

function getLogoType(kind: CircleKind) {
  return kind === 'club' ? 'crest' : 'company';
}

function LogoForm({ circle: { id: circleId, kind, logo } }: { circle: Circle }) {
  const { t } = useTranslation();
  const services = useServices();
  const { userId } = useSession();
  const updateCircle = useUpdateCircle(circleId);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const removal = useAction(() => updateCircle({ logoKey: null }));
  const upload = useAction(async () => {
    const result = await services.photoPicker.pickPhotos('library', 1);
    setIsPermissionDenied(result.status === 'permissionDenied');
    if (result.status !== 'picked') return;
    const [photo] = result.photos;
    if (!photo) throw new AppError('photoUnreadable', 'pickPhotos returned no readable photo');
    const { key } = await uploadCirclePhoto(services, { userId, circleId, uri: photo.uri });
    await updateCircle({ logoKey: key });
  });
  const scale = logo ? Math.min(MAX_LOGO_WIDTH / logo.width, MAX_LOGO_HEIGHT / logo.height) : 0;

  return (
    <>
      {logo && (
        <StoredPhoto
          circleId={circleId}
          photoKey={logo.key}
          style={[styles.logo, { width: logo.width * scale, height: logo.height * scale }]}
        />
      )}
      <AppText color="muted">{t(`circleSettings.logo.${getLogoType(kind)}.message`)}</AppText>
      {isPermissionDenied && (
        <Banner tone="warning" message={t('circleSettings.logo.permissionDenied')} />
      )}
      <ErrorBanner error={upload.error ?? removal.error} />
      <Button
        label={t('circleSettings.logo.choose')}
        icon="image-plus-outline"
        isLoading={upload.isPending}
        onPress={upload.run}
      />
      {logo && (
        <Button
          label={t(`circleSettings.logo.${getLogoType(kind)}.remove`)}
          variant="plainDanger"
          isLoading={removal.isPending}
          onPress={removal.run}
        />
      )}
    </>
  );
}

export function LogoRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  return (
    <SheetRow
      title={t(`circleSettings.logo.${getLogoType(circle.kind)}.title`)}
      subtitle={t(circle.logo ? 'circleSettings.logo.on' : 'circleSettings.logo.off')}
      icon={circle.kind === 'club' ? 'shield-outline' : 'image-outline'}
    >
      {() => <LogoForm circle={circle} />}
    </SheetRow>
  );
}

const styles = StyleSheet.create({ logo: { alignSelf: 'center', borderRadius: RADIUS.sm } });
