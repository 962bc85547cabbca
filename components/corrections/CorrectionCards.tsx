import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCorrection, useUnsentCorrections } from '@/hooks/corrections/useCorrection';
import { getCorrectionText, type CorrectionTarget } from '@/state/corrections/Correction';

import { UnsentTextCard } from '../newsroom/UnsentTextCard';
import { Button } from '../ui/Button';
import { DiscardCorrectionButton } from './DiscardCorrectionButton';

function CorrectionCard({ target }: { target: CorrectionTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, changes, clearChanges } = useCorrection(target);
  if (status !== 'editing' && status !== 'waiting') return null;
  return (
    <UnsentTextCard
      tone="warning"
      title={t(`corrections.cards.${status}.title`)}
      reason={t(`corrections.cards.${status}.reason`)}
      text={getCorrectionText({ ...target, changes })}
    >
      {status === 'editing' && (
        <DiscardCorrectionButton label={t('common.discard.confirm')} onDiscard={clearChanges} />
      )}
      <Button
        label={t('corrections.open')}
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Correction', target)}
      />
    </UnsentTextCard>
  );
}

/** The corrections that the server does not have yet. `RefusedEntryCard` shows those that it has refused. */
export function CorrectionCards({ circleId }: { circleId: string }) {
  return useUnsentCorrections(circleId).map((target) => (
    <CorrectionCard key={target.postId} target={target} />
  ));
}
