import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { answerConfirmation, confirmationStore } from '@/state/ui/confirmationStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';

/** Shows the question of `requestConfirmation`. Mounted once. */
export function ConfirmationSheet() {
  const { t } = useTranslation();
  const { confirmation, resolve } = useStore(confirmationStore);
  if (!confirmation) return null;
  const cancelAction = () => answerConfirmation(false);
  const { alternative } = confirmation;
  return (
    <Sheet isOpen={resolve !== null} onClose={cancelAction} title={confirmation.title}>
      <AppText color="muted">{confirmation.message}</AppText>
      <Column gap="sm">
        {alternative && (
          <Button
            label={alternative.label}
            variant="outline"
            onPress={() => {
              cancelAction();
              alternative.onPress();
            }}
          />
        )}
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'danger' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button label={t('common.cancel')} variant="plain" onPress={cancelAction} />
      </Column>
    </Sheet>
  );
}
