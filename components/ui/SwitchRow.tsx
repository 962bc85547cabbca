import { Switch } from 'react-native';

import { useColors } from '@/context/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={8}
          thumbColor={colors.onHeader}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
        />
      }
    />
  );
}
