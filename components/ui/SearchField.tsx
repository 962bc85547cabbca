import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('common.search')}
      isLabelHidden
      icon="magnify"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
}
