import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/IconName';

import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_VISIBLE_OPTION_COUNT = 30;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceRowProps<Value> {
  title: string;
  icon?: IconName;
  value: Value;
  options: ChoiceOption<Value>[];
  onChange(value: Value): void;
  /** Adds a search field. A searchable list shows only its first options. */
  search?: { placeholder: string; findOptions(text: string): ChoiceOption<Value>[] };
}

function OptionList<Value>({ value, options, onChange, search }: ChoiceRowProps<Value>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const matches = search && text.trim() !== '' ? search.findOptions(text) : options;
  const visibleOptions = search ? matches.slice(0, MAX_VISIBLE_OPTION_COUNT) : matches;
  return (
    <>
      {search && (
        <SearchField placeholder={search.placeholder} value={text} onChangeText={setText} />
      )}
      <View role="radiogroup">
        {visibleOptions.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {visibleOptions.length === 0 && <AppText color="muted">{t('common.noMatches')}</AppText>}
      </View>
    </>
  );
}

/** A row that shows the chosen option and opens a sheet of all options. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>) {
  const { title, icon, value, options, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        subtitle={options.find((option) => option.value === value)?.label ?? t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <OptionList {...props} onChange={selectValue} />
      </Sheet>
    </>
  );
}
