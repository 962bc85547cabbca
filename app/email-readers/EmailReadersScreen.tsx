import { isEditorRole } from '@inkfold/core/documents/membership';
import { getEmailReaderLimit } from '@inkfold/core/plans/entitlements';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { EmailReaderList } from '@/components/email-readers/EmailReaderList';
import { AppBar } from '@/components/ui/AppBar';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useEmailReaders } from '@/hooks/email-readers/useEmailReaders';

function EmailReaders({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useEmailReaders(circle.id);
  const readers = state.data;
  const isBelowLimit = readers !== undefined && readers.length < getEmailReaderLimit(circle);
  const canAdd = isBelowLimit && isEditorRole(membership.role);
  const canOrder = isBelowLimit && !readers.some(({ memberId }) => memberId === membership.userId);

  function openForm(isOwnCopy: boolean) {
    navigation.navigate('AddEmailReader', { circleId: circle.id, isOwnCopy });
  }

  const footer = (
    <>
      {canAdd && (
        <Button
          label={t('emailReaders.add')}
          icon="plus"
          variant="accent"
          onPress={() => openForm(false)}
        />
      )}
      {canOrder && (
        <Button
          label={t('emailReaders.order')}
          variant={canAdd ? 'plain' : 'accent'}
          onPress={() => openForm(true)}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<AppBar title={t('emailReaders.title')} />}
      footer={canAdd || canOrder ? footer : undefined}
    >
      {readers ? (
        <>
          <OfflineBanner blocksChanges />
          <EmailReaderList circle={circle} readers={readers} />
        </>
      ) : (
        <LoadingState state={state} />
      )}
    </Screen>
  );
}

export function EmailReadersScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  return (
    <CircleGate circleId={route.params.circleId} title={t('emailReaders.title')}>
      {(ownCircle) => <EmailReaders {...ownCircle} />}
    </CircleGate>
  );
}
