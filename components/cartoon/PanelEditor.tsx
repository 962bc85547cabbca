import {
  bubblePositionSchema,
  lineStrengthSchema,
  MAX_SPEECH_LENGTH,
  type PanelSettings,
} from '@inkfold/core/cartoon/panel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { usePanelImage } from '@/hooks/cartoon/usePanelImage';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import type { CartoonDraft, Panel } from '@/state/cartoon/CartoonDraft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { CropEditor } from './CropEditor';
import { DrawingFrame } from './DrawingFrame';

interface PanelEditorProps {
  draft: CartoonDraft;
  panel: Panel;
  index: number;
}

function PanelSettingsFields({ draft, panel }: Omit<PanelEditorProps, 'index'>) {
  const { t } = useTranslation();
  const updatePanel = (settings: Partial<PanelSettings>) => draft.updatePanel(panel.id, settings);
  const isSpeechTooLong = panel.speech.length > MAX_SPEECH_LENGTH;
  return (
    <>
      <Section title={t('cartoon.lines.title')}>
        <Row gap="sm" isWrapping role="radiogroup">
          {lineStrengthSchema.options.map((lineStrength) => (
            <Chip
              key={lineStrength}
              label={t(`cartoon.lines.${lineStrength}`)}
              isSelected={lineStrength === panel.lineStrength}
              onPress={() => updatePanel({ lineStrength })}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('cartoon.speech.title')}>
        <TextField
          label={t('cartoon.speech.title')}
          isLabelHidden
          icon="comment-text-outline"
          placeholder={t('cartoon.speech.placeholder')}
          returnKeyType="done"
          value={panel.speech}
          error={isSpeechTooLong ? t('common.tooLong', { limit: MAX_SPEECH_LENGTH }) : undefined}
          onChangeText={(speech) => updatePanel({ speech })}
        />
        {panel.speech !== '' && (
          <Row gap="sm" isWrapping role="radiogroup">
            {bubblePositionSchema.options.map((bubblePosition) => (
              <Chip
                key={bubblePosition}
                label={t(`cartoon.speech.${bubblePosition}`)}
                isSelected={bubblePosition === panel.bubblePosition}
                onPress={() => updatePanel({ bubblePosition })}
              />
            ))}
          </Row>
        )}
      </Section>
    </>
  );
}

export function PanelEditor({ draft, panel, index }: PanelEditorProps) {
  const { t } = useTranslation();
  const [isCropOpen, setIsCropOpen] = useState(false);
  const image = usePanelImage(draft, panel);
  const photoUri = useAsyncData(['panelPhoto', panel.id], () => draft.getPhotoUri(panel.id));

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('cartoon.remove.title'),
      message: t('cartoon.remove.message'),
      confirmLabel: t('cartoon.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await draft.removePanel(panel.id);
  }

  return (
    <>
      <DrawingFrame
        base64={image.base64}
        isBusy={image.isBusy}
        label={t('cartoon.panelDrawing', { number: index + 1 })}
        style={styles.drawing}
      />
      {Boolean(image.error) && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('cartoon.drawingFailed')}
          action={{ label: t('common.retry'), onPress: image.retry }}
        />
      )}
      <Row gap="sm" style={styles.tools}>
        <Row gap="sm" isWrapping style={styles.chips}>
          {!panel.isDrawn && (
            <Chip icon="crop" label={t('cartoon.crop.title')} onPress={() => setIsCropOpen(true)} />
          )}
          {index > 0 && (
            <Chip
              icon="arrow-left"
              label={t('cartoon.moveEarlier')}
              onPress={() => draft.movePanel(panel, index - 1)}
            />
          )}
        </Row>
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('cartoon.remove.action')}
          onPress={confirmRemoval}
        />
      </Row>
      {panel.isDrawn ? (
        <Hint icon="information-outline" text={t('cartoon.correction.drawn')} />
      ) : (
        <PanelSettingsFields draft={draft} panel={panel} />
      )}
      <Sheet
        isOpen={isCropOpen}
        onClose={() => setIsCropOpen(false)}
        title={t('cartoon.crop.title')}
        hasOwnGestures
      >
        <CropEditor
          photoUri={photoUri.data}
          initialCrop={panel.crop}
          onDone={(crop) => {
            draft.updatePanel(panel.id, { crop });
            setIsCropOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  tools: { justifyContent: 'space-between' },
  chips: { flex: 1 },
});
