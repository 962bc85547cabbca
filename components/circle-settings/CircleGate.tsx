import { isEditorRole } from '@inkfold/core/documents/membership';
import { getErrorCode } from '@inkfold/core/errors';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCircle, type OwnCircle } from '@/hooks/circles/useCircles';

import { AppBar } from '../ui/AppBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';

interface CircleGateProps {
  circleId: string;
  title: string;
  isForEditors?: boolean;
  children(ownCircle: OwnCircle): ReactNode;
}

/** Renders a circle's screen while the user has access, and otherwise a screen that says why not. */
export function CircleGate({ circleId, title, isForEditors, children }: CircleGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useCircle(circleId);
  const { data } = state;
  if (data && (!isForEditors || isEditorRole(data.membership.role))) return children(data);

  const isRefused = data !== undefined || getErrorCode(state.error) === 'notMember';
  return (
    <Screen header={<AppBar title={title} />}>
      {isRefused ? (
        <EmptyState
          icon="lock-outline"
          title={t('circleSettings.noAccess')}
          message={t(data ? 'errors.editorRequired' : 'errors.notMember')}
        >
          <Button
            label={t('circles.title')}
            variant="outline"
            onPress={() => navigation.navigate('Tabs', { screen: 'Circles' }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <LoadingState state={state} />
      )}
    </Screen>
  );
}
