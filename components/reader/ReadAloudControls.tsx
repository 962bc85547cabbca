import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { useDeviceState, useDeviceStore } from '@/context/DeviceStoreContext';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { ReadAloudPlayer } from '@/state/reader/ReadAloudPlayer';

import { ToolbarButton } from './ToolbarButton';

const SPEECH_RATES = [0.75, 1, 1.25, 1.5] as const;

/** Keeps the screen on for as long as it is mounted. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function ReadAloudControls({
  player,
  isPlaying,
}: {
  player: ReadAloudPlayer;
  isPlaying: boolean;
}) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const deviceStore = useDeviceStore();
  const speechRate = useDeviceState('speechRate');
  const rateLabel = `${speechRate.toLocaleString(locale)}×`;

  function selectNextRate() {
    deviceStore.setState({
      speechRate: SPEECH_RATES.find((rate) => rate > speechRate) ?? SPEECH_RATES[0],
    });
    if (isPlaying) player.resume();
  }

  return (
    <>
      {isPlaying && <KeepAwake />}
      <ToolbarButton
        icon="speedometer"
        label={rateLabel}
        spokenLabel={t('reader.readAloud.speed', { rate: rateLabel })}
        onPress={selectNextRate}
      />
      <ToolbarButton
        icon="skip-previous"
        label={t('reader.previous')}
        spokenLabel={t('reader.readAloud.previous')}
        onPress={() => player.skipBack()}
      />
      <ToolbarButton
        icon={isPlaying ? 'pause-circle' : 'play-circle'}
        label={t(isPlaying ? 'reader.readAloud.pause' : 'reader.readAloud.play')}
        onPress={() => (isPlaying ? player.pause() : player.resume())}
      />
      <ToolbarButton
        icon="skip-next"
        label={t('reader.next')}
        spokenLabel={t('reader.readAloud.next')}
        onPress={() => player.skipForward()}
      />
      <ToolbarButton
        icon="close"
        label={t('reader.readAloud.stop')}
        onPress={() => player.stop()}
      />
    </>
  );
}
