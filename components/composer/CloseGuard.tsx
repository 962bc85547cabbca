import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useSheetItem } from '@/hooks/ui/useSheetItem';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

interface CloseGuardProps {
  draftId: string;
  /** What prints if the changes are not sent. */
  consequence: string | null;
  /** Resolves to whether the changes were submitted. */
  onUpdate(): Promise<boolean>;
}

/** Asks what to do with the held edit of a submitted post before the composer closes. */
export function CloseGuard({ draftId, consequence, onUpdate }: CloseGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useSession();
  const isHeld = useDraftValue(draftId, ({ intent }) => intent === 'hold');
  const canDiscard = useDraftValue(draftId, ({ submittedVersion }) => submittedVersion !== null);
  const question = useSheetItem<NavigationAction>();
  usePreventRemove(isHeld, ({ data }) => question.open(data.action));

  function leaveComposer() {
    if (question.item) navigation.dispatch(question.item);
  }

  async function updatePost() {
    question.close();
    if (await onUpdate()) leaveComposer();
  }

  async function discardChanges() {
    question.close();
    await drafts.discardChanges(draftId);
    leaveComposer();
  }

  return (
    <Sheet
      isOpen={question.isOpen && isHeld}
      onClose={question.close}
      title={t('composer.closing.title')}
    >
      <AppText color="muted">{consequence ?? t('composer.closing.notSent')}</AppText>
      <Column gap="sm">
        <Button label={t('composer.closing.update')} onPress={updatePost} />
        <Button
          label={t('composer.closing.keepEditing')}
          variant="outline"
          onPress={question.close}
        />
        <Button
          label={t(canDiscard ? 'composer.closing.discard' : 'composer.closing.later')}
          variant={canDiscard ? 'plainDanger' : 'plain'}
          onPress={discardChanges}
        />
      </Column>
    </Sheet>
  );
}
