import type { Circle, GeoLocation } from '@inkfold/core/documents/circle';
import { roundLocation } from '@inkfold/core/roundLocation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useUpdateCircle } from '@/hooks/circles/useCircles';
import { useAction } from '@/hooks/data/useAction';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SheetRow } from '../ui/SheetRow';

function LocationForm({ circle, onSaved }: { circle: Circle; onSaved(): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const updateCircle = useUpdateCircle(circle.id);
  const [failure, setFailure] = useState<'permissionDenied' | 'unavailable' | null>(null);
  const removal = useAction(() => updateCircle({ location: null }).then(onSaved));
  const locating = useAction(async () => {
    setFailure(null);
    const result = await services.location.getCoarseLocation();
    if (result.status !== 'found') return setFailure(result.status);
    await updateCircle({ location: roundLocation(result.location) });
    onSaved();
  });

  return (
    <>
      <AppText color="muted">{t('circleSettings.location.message')}</AppText>
      {failure && <Banner tone="warning" message={t(`circleSettings.location.${failure}`)} />}
      <ErrorBanner error={locating.error ?? removal.error} />
      <Button
        label={t('circleSettings.location.use')}
        icon="map-marker-outline"
        isLoading={locating.isPending}
        onPress={locating.run}
      />
      {circle.location && (
        <Button
          label={t('circleSettings.location.remove')}
          variant="plainDanger"
          isLoading={removal.isPending}
          onPress={removal.run}
        />
      )}
    </>
  );
}

export function LocationRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const { locale } = useFormatter();

  function formatLocation({ lat, lon }: GeoLocation): string {
    return t('circleSettings.location.on', {
      latitude: t(`circleSettings.location.${lat < 0 ? 'south' : 'north'}`, {
        degrees: Math.abs(lat).toLocaleString(locale),
      }),
      longitude: t(`circleSettings.location.${lon < 0 ? 'west' : 'east'}`, {
        degrees: Math.abs(lon).toLocaleString(locale),
      }),
    });
  }

  return (
    <SheetRow
      title={t('circleSettings.location.title')}
      subtitle={
        circle.location ? formatLocation(circle.location) : t('circleSettings.location.off')
      }
      icon="weather-sunset"
    >
      {(closeSheet) => <LocationForm circle={circle} onSaved={closeSheet} />}
    </SheetRow>
  );
}
