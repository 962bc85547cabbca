import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CircleGate } from '@/components/circle-settings/CircleGate';
import { MemberList } from '@/components/circle-settings/MemberList';
import { AppBar } from '@/components/ui/AppBar';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

export function MembersScreen({ route }: StaticScreenProps<{ circleId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { circleId } = route.params;
  const title = t('circleSettings.members.title');
  const removedMembersButton = (
    <IconButton
      icon="account-cancel-outline"
      label={t('circleSettings.removedMembers.title')}
      onPress={() => navigation.navigate('RemovedMembers', { circleId })}
    />
  );
  return (
    <CircleGate circleId={circleId} title={title}>
      {(ownCircle) => (
        <Screen
          header={
            <AppBar
              title={title}
              trailing={isEditorRole(ownCircle.membership.role) && removedMembersButton}
            />
          }
          isScrollDisabled
        >
          <MemberList {...ownCircle} />
        </Screen>
      )}
    </CircleGate>
  );
}
