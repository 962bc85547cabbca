import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { listUtterances, type Utterance } from '@inkfold/core/readAloud/listUtterances';
import type { Page } from '@inkfold/core/typesetting/Page';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useDeviceStore } from '@/context/DeviceStoreContext';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/locales/i18n';
import { ReadAloudPlayer } from '@/state/reader/ReadAloudPlayer';
import { showToast } from '@/state/ui/toastStore';

/** Playback ends when `content` or `onUtterance` changes, or when the screen loses focus. */
export function useReadAloud(
  content: IssueContent,
  pages: readonly Page[] | undefined,
  onUtterance: (utterance: Utterance) => void,
) {
  const { speech } = useServices();
  const deviceStore = useDeviceStore();
  const player = useMemo(
    () =>
      new ReadAloudPlayer({
        speech,
        listUtterances: () => listUtterances(content),
        getRate: () => deviceStore.getState().speechRate,
        onUtterance,
        onError: () => showToast(i18n.t('reader.readAloud.failed')),
      }),
    [speech, content, deviceStore, onUtterance],
  );
  useEffect(() => player.setPages(pages ?? []), [player, pages]);
  useFocusEffect(useCallback(() => () => player.stop(), [player]));

  const { status, index } = useStore(player.store);
  const passageId = status === 'idle' ? undefined : player.utterances[index]?.passageId;
  return { player, status, passageId };
}
