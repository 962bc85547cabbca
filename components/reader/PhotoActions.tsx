import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePhotoActions, type PhotoSource } from '@/hooks/reader/usePhotoActions';

import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

/** Saves or shares the photo that the viewer shows. */
export function PhotoActions(source: PhotoSource) {
  const { t } = useTranslation();
  const { save, share } = usePhotoActions(source);
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <Button
        variant="onHeader"
        icon="tray-arrow-down"
        label={t('reader.photoActions.save')}
        isLoading={save.isPending}
        isDisabled={share.isPending}
        onPress={() => void save.run()}
        style={styles.button}
      />
      <Button
        variant="onHeader"
        icon="export-variant"
        label={t('reader.photoActions.share')}
        isLoading={share.isPending}
        isDisabled={save.isPending}
        onPress={() => void share.run()}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  button: { paddingHorizontal: SPACING.sm },
});
