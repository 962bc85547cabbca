import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/state/confirmationStore';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a form with unsaved input. `replace` after a save passes. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const canLeave =
      !BACK_ACTION_TYPES.includes(action.type) ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });
}
