import { AppError } from '@inkfold/core/errors';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';
import type { EditionFormState } from '@/hooks/special-edition/useEditionForm';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { LandscapeIllustration } from '../circles/LandscapeIllustration';
import { MiniaturePaper } from '../circles/MiniaturePaper';
import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { StoredPhoto } from '../ui/StoredPhoto';

const MAX_COVER_WIDTH = 132;
const MIN_DETAILS_WIDTH = 128;

/** The front page as the form describes it so far, with the controls of its photo. */
export function EditionCoverCard({ circleId, form }: { circleId: string; form: EditionFormState }) {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { formatDate } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { coverPhoto, style, editionDate, language } = form.options;

  const picking = useAction(async () => {
    const result = await photoPicker.pickPhotos('library', 1);
    setIsPermissionDenied(result.status === 'permissionDenied');
    if (result.status !== 'picked') return;
    const [photo] = result.photos;
    if (!photo) throw new AppError('photoUnreadable', 'pickPhotos returned no readable photo');
    form.updateOptions({ coverPhoto: { uri: photo.uri } });
  });

  function renderPicture() {
    if (!coverPhoto) return <LandscapeIllustration styleId={style} />;
    if ('uri' in coverPhoto)
      return <Image source={coverPhoto.uri} style={StyleSheet.absoluteFill} />;
    return (
      <StoredPhoto circleId={circleId} photoKey={coverPhoto.key} style={StyleSheet.absoluteFill} />
    );
  }

  return (
    <Card>
      <Row gap="lg" isWrapping style={styles.row}>
        <MiniaturePaper
          title={form.title || t('specialEdition.title')}
          styleId={style}
          headline={t('specialEdition.previewHeadline', { lng: language })}
          dateline={editionDate ? formatDate(editionDate) : undefined}
          picture={renderPicture()}
          width={Math.min(MAX_COVER_WIDTH, width * 0.33)}
        />
        <Column gap="sm" style={{ flexGrow: 1, flexBasis: MIN_DETAILS_WIDTH * fontScale }}>
          <AppText variant="small" color="muted">
            {t('specialEdition.intro')}
          </AppText>
          <Button
            label={t(
              coverPhoto ? 'specialEdition.form.changeCover' : 'specialEdition.form.addCover',
            )}
            variant="outline"
            isCompact
            isLoading={picking.isPending}
            onPress={picking.run}
          />
          {coverPhoto && (
            <Button
              label={t('specialEdition.form.removeCover')}
              variant="plain"
              isCompact
              onPress={() => form.updateOptions({ coverPhoto: null })}
            />
          )}
        </Column>
      </Row>
      {isPermissionDenied && (
        <Banner tone="warning" message={t('specialEdition.form.permissionDenied')} />
      )}
      <ErrorBanner error={picking.error} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
