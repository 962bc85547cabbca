import type { KindField } from '@inkfold/core/posts/kindFields';
import type { MatchFieldName } from '@inkfold/core/posts/matchResult';
import { useTranslation } from 'react-i18next';

import { useDraftField } from '@/hooks/drafts/useDrafts';

import { TextField } from '../ui/TextField';

interface DraftLineFieldProps {
  draftId: string;
  name: 'bylineName' | Exclude<KindField, 'eventTime' | MatchFieldName>;
  limit: number;
  onFocus(): void;
}

export function DraftLineField({ draftId, name, limit, onFocus }: DraftLineFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useDraftField(draftId, name);
  return (
    <TextField
      label={t(`composer.fields.${name}.label`)}
      placeholder={t(`composer.fields.${name}.placeholder`)}
      autoCapitalize="words"
      onFocus={onFocus}
      value={text}
      onChangeText={setText}
      error={text.length > limit ? t('common.tooLong', { limit }) : undefined}
    />
  );
}
