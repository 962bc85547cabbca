import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { StoredPhoto } from '@/components/ui/StoredPhoto';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import type { PanelSource } from '@/hooks/cartoon/useAddPanels';

interface PhotoChooserProps {
  circleId: string;
  photoKeys: string[];
  isBusy: boolean;
  onChoose(source: PanelSource): void;
}

export function PhotoChooser({ circleId, photoKeys, isBusy, onChoose }: PhotoChooserProps) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {photoKeys.length > 0 && (
        <Section title={t('cartoon.photos.recent')}>
          <Row gap="sm" isWrapping>
            {photoKeys.map((photoKey, index) => (
              <Touchable
                key={photoKey}
                label={t('cartoon.photos.recentPhoto', { number: index + 1 })}
                disabled={isBusy}
                style={styles.tile}
                onPress={() => onChoose({ photoKey })}
              >
                <StoredPhoto circleId={circleId} photoKey={photoKey} style={styles.photo} />
              </Touchable>
            ))}
          </Row>
        </Section>
      )}
      <Column gap="sm">
        <Button
          label={t('cartoon.photos.library')}
          icon="image-multiple-outline"
          isLoading={isBusy}
          onPress={() => onChoose('library')}
        />
        <Button
          label={t('cartoon.photos.camera')}
          icon="camera-outline"
          variant="outline"
          isDisabled={isBusy}
          onPress={() => onChoose('camera')}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: '22.5%' },
  photo: { aspectRatio: 1, borderRadius: RADIUS.control },
});
