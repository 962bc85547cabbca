import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';

import { useDraftField } from '@/hooks/drafts/useDrafts';

import { TextField } from '../ui/TextField';

interface DraftNameFieldProps {
  draftId: string;
  name: 'bylineName' | 'recipientName';
}

export function DraftNameField({ draftId, name }: DraftNameFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useDraftField(draftId, name);
  const limit = LIMITS.displayNameLength;
  return (
    <TextField
      label={t(`composer.${name}.label`)}
      placeholder={t(`composer.${name}.placeholder`)}
      autoCapitalize="words"
      value={text}
      onChangeText={setText}
      error={text.length > limit ? t('common.tooLong', { limit }) : undefined}
    />
  );
}
