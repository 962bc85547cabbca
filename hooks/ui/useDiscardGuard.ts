import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/state/ui/confirmationStore';

/** The actions with which a form leaves after a save. */
const UNGUARDED_ACTION_TYPES = ['REPLACE', 'POP_TO'];

/** Asks before a form with unsaved input is removed, also by a notification or a link. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const canLeave =
      UNGUARDED_ACTION_TYPES.includes(action.type) ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
}
