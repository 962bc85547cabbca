import { nudgeMembersContract } from '@inkfold/core/contracts/newsroom';
import type { OpenIssue } from '@inkfold/core/documents/circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useToastAction } from '@/hooks/data/useAction';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';

export function NudgeButton({ circleId, openIssue }: { circleId: string; openIssue: OpenIssue }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  // `nudgedAt` follows only when the server's task has started.
  const [requestedIssueId, setRequestedIssueId] = useState<string>();
  const nudging = useToastAction(async () => {
    await backend.call(nudgeMembersContract, { circleId });
    setRequestedIssueId(openIssue.id);
    showToast(t('rhythm.nudge.requested'));
  });

  async function confirmNudge() {
    const isConfirmed = await requestConfirmation({
      title: t('rhythm.nudge.title'),
      message: t('rhythm.nudge.message'),
      confirmLabel: t('rhythm.nudge.confirm'),
    });
    if (isConfirmed) await nudging.run();
  }

  if (openIssue.nudgedAt !== undefined || requestedIssueId === openIssue.id) {
    return <Hint icon="check" text={t('rhythm.nudge.used')} />;
  }
  return (
    <Button
      label={t('rhythm.nudge.action')}
      icon="hand-wave-outline"
      variant="outline"
      isCompact
      isLoading={nudging.isPending}
      onPress={confirmNudge}
    />
  );
}
