import { isEditionClosed } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { useCircles, useSelectedCircle } from '../circles/useCircles';

/** Returns the action of the tab bar's Write button. It says why, if there is nowhere to write. */
export function useStartPost(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selection } = useSession();
  const { data: ownCircles = [] } = useCircles();
  const { data: selected } = useSelectedCircle();

  async function offerOtherCircle(closedName: string) {
    const message = t('specialEdition.write.closed', { name: closedName });
    const other = ownCircles.find(({ circle }) => !isEditionClosed(circle, Date.now()))?.circle;
    if (!other) return showToast(message);
    const isConfirmed = await requestConfirmation({
      title: t('specialEdition.write.otherTitle', { name: other.name }),
      message,
      confirmLabel: t('specialEdition.write.otherConfirm'),
    });
    if (!isConfirmed) return;
    selection.setState({ circleId: other.id });
    navigation.navigate('WritePost', { circleId: other.id });
  }

  return () => {
    if (!selected) {
      navigation.navigate('Tabs', { screen: 'Newsroom' });
      if (selected === null) showToast(t('specialEdition.write.noPaper'));
    } else if (selected.circle.openIssue) {
      navigation.navigate('WritePost', { circleId: selected.circle.id });
    } else {
      void offerOtherCircle(selected.circle.name);
    }
  };
}
