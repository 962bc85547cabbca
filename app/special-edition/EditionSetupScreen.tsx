import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { EditionForm } from '@/components/special-edition/EditionForm';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

function ExistingEdition({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: circleId, openIssue, latestIssue } = circle;
  // Decided once, so that a publication does not remove a form with typed text.
  const [isOpen] = useState(() => openIssue !== null && openIssue.publishAt > Date.now());
  if (isOpen) return <EditionForm circle={circle} />;
  return (
    <Screen header={<AppBar title={t('specialEdition.title')} />}>
      <EmptyState
        icon="gift-open-outline"
        title={t('specialEdition.closed.title')}
        message={t('specialEdition.closed.message')}
      >
        {latestIssue && (
          <Button
            label={t('specialEdition.closed.read')}
            onPress={() => navigation.navigate('Reader', { circleId, issueId: latestIssue.id })}
          />
        )}
        <Button
          label={t('specialEdition.gift.title')}
          variant="outline"
          onPress={() => navigation.navigate('Gift', { circleId })}
        />
      </EmptyState>
    </Screen>
  );
}

export function EditionSetupScreen({ route }: StaticScreenProps<{ circleId?: string }>) {
  const { t } = useTranslation();
  const { circleId } = route.params;
  if (!circleId) return <EditionForm circle={null} />;
  return (
    <CircleGate circleId={circleId} title={t('specialEdition.title')} isForEditors>
      {({ circle }) => <ExistingEdition circle={circle} />}
    </CircleGate>
  );
}
