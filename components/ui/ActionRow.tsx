import { ActivityIndicator } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { useToastAction } from '@/hooks/data/useAction';

import { ListRow, type ListRowProps } from './ListRow';

interface ActionRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'isSelected'> {
  performAction(): Promise<unknown>;
}

/** A row that runs an action, with a spinner while it is pending and a toast if it fails. */
export function ActionRow({ performAction, ...rowProps }: ActionRowProps) {
  const colors = useColors();
  const action = useToastAction(performAction);
  return (
    <ListRow
      {...rowProps}
      onPress={() => action.run()}
      trailing={action.isPending ? <ActivityIndicator color={colors.primary} /> : null}
    />
  );
}
