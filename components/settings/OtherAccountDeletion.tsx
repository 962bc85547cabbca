import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToastAction } from '@/hooks/data/useAction';
import { useLanguage } from '@/hooks/ui/useLanguage';

import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';

/** Frees a taken address in the browser. A user without the old mailbox could not undo a sign-out. */
export function OtherAccountDeletion({ deletionUrl }: { deletionUrl: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPage = useToastAction(() => openURL(`${deletionUrl}?lang=${language}`));
  return (
    <>
      <Hint icon="information-outline" text={t('settings.email.takenHint')} />
      <Button
        label={t('settings.email.deleteOther')}
        variant="outline"
        onPress={() => void openPage.run()}
      />
    </>
  );
}
