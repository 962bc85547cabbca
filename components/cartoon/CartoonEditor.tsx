import { MAX_SPEECH_LENGTH } from '@inkfold/core/cartoon/panel';
import type { Circle } from '@inkfold/core/documents/circle';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppBar } from '@/components/ui/AppBar';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useAddPanels, type PanelSource } from '@/hooks/cartoon/useAddPanels';
import { useRecentPhotos } from '@/hooks/cartoon/useRecentPhotos';
import { getCartoonKind, type CartoonDraft } from '@/state/cartoon/CartoonDraft';
import { showToast } from '@/state/ui/toastStore';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { CartoonReview } from './CartoonReview';
import { PanelEditor } from './PanelEditor';
import { PanelStrip } from './PanelStrip';
import { PhotoChooser } from './PhotoChooser';

interface CartoonEditorProps {
  circle: Circle;
  draft: CartoonDraft;
  /** Becomes the first panel, unless the draft has one. */
  suggestedPhotoKey: string | undefined;
}

/** The steps of making a cartoon: choose photos, edit each panel, review. */
export function CartoonEditor({ circle, draft, suggestedPhotoKey }: CartoonEditorProps) {
  const { t } = useTranslation();
  const panels = useStore(draft.store, (state) => state.panels);
  const { photoKeys } = useRecentPhotos(circle.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const [isReviewing, setIsReviewing] = useState(false);
  const addPanels = useAddPanels(draft, circle.id, setSelectedId);
  const panel = panels.find(({ id }) => id === selectedId) ?? panels[0];

  const addSuggestedPhoto = useEffectEvent(() => {
    if (suggestedPhotoKey && !panel) void addPanels.run({ photoKey: suggestedPhotoKey });
  });
  useEffect(() => addSuggestedPhoto(), []);

  function choosePhoto(source: PanelSource) {
    setIsChooserOpen(false);
    void addPanels.run(source);
  }

  function startReview() {
    const invalidPanel = panels.find(({ speech }) => speech.length > MAX_SPEECH_LENGTH);
    if (!invalidPanel) return setIsReviewing(true);
    setSelectedId(invalidPanel.id);
    showToast(t('cartoon.speech.shorten'));
  }

  if (isReviewing)
    return <CartoonReview circle={circle} draft={draft} onEdit={() => setIsReviewing(false)} />;

  const chooser = (
    <PhotoChooser
      circleId={circle.id}
      photoKeys={photoKeys}
      isBusy={addPanels.isPending}
      onChoose={choosePhoto}
    />
  );
  return (
    <Screen
      header={
        <AppBar
          title={t(`cartoon.title.${getCartoonKind(panels)}`, {
            context: getIntervalContext(circle),
          })}
          leading="close"
        />
      }
      footer={
        panel && (
          <Button
            label={t('common.continue')}
            isDisabled={addPanels.isPending}
            onPress={startReview}
          />
        )
      }
    >
      <ErrorBanner error={addPanels.error} />
      {addPanels.photoError && (
        <Banner tone="warning" message={t(`cartoon.photos.${addPanels.photoError}`)} />
      )}
      {panel ? (
        <>
          <PanelStrip
            draft={draft}
            panels={panels}
            selectedId={panel.id}
            isAdding={addPanels.isPending}
            onSelect={setSelectedId}
            onAdd={() => setIsChooserOpen(true)}
          />
          <PanelEditor key={panel.id} draft={draft} panel={panel} index={panels.indexOf(panel)} />
        </>
      ) : (
        <EmptyState
          icon="brush"
          title={t('cartoon.empty.title')}
          message={t('cartoon.empty.message')}
        >
          {chooser}
        </EmptyState>
      )}
      <Sheet
        isOpen={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
        title={t('cartoon.addPanel')}
      >
        {chooser}
      </Sheet>
    </Screen>
  );
}
