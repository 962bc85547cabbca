import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PostSummary } from '@/components/newsroom/PostSummary';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useCorrectionNote } from '@/hooks/cartoon/useCartoonDraft';
import { getCartoonKind, type CartoonDraft } from '@/state/cartoon/CartoonDraft';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { PanelImage } from './PanelImage';

interface UnfinishedCartoonCardProps {
  circleId: string;
  draft: CartoonDraft;
  /** False while the editor covers the Newsroom, so that each edit is not drawn twice. */
  isVisible: boolean;
}

/** A cartoon that is not submitted yet, or the unsent correction of one. */
export function UnfinishedCartoonCard({ circleId, draft, isVisible }: UnfinishedCartoonCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headline, panels } = useStore(draft.store);
  const correctionNote = useCorrectionNote(draft);
  const openEditor = () => navigation.navigate('Cartoon', { circleId });

  async function deleteCartoon() {
    const isConfirmed = await requestConfirmation({
      title: t('cartoon.unfinished.deleteTitle'),
      message: t('cartoon.unfinished.deleteMessage'),
      confirmLabel: t('newsroom.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await draft.clear();
  }

  function renderActions(closeSheet: () => void) {
    const closeAndRun = (runAction: () => unknown) => () => {
      closeSheet();
      runAction();
    };
    return (
      <View>
        <ListRow
          title={t('newsroom.edit')}
          icon="pencil-outline"
          trailing={null}
          onPress={closeAndRun(openEditor)}
        />
        <ListRow
          title={t('newsroom.delete')}
          icon="trash-can-outline"
          trailing={null}
          isDestructive
          onPress={closeAndRun(deleteCartoon)}
        />
      </View>
    );
  }

  return (
    <PostSummary
      title={headline.trim() || t(`composer.kinds.${getCartoonKind(panels)}`)}
      pill={{ label: t('newsroom.status.localDraft'), tone: 'warning', icon: 'cloud-off-outline' }}
      thumbnail={
        panels[0] && isVisible ? (
          <PanelImage draft={draft} panel={panels[0]} style={styles.thumbnail} />
        ) : (
          <Icon name="brush" size={28} color="primary" />
        )
      }
      onPress={openEditor}
      renderActions={renderActions}
    >
      {isVisible && correctionNote && <Banner tone="warning" message={correctionNote} />}
    </PostSummary>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: '100%' } });
