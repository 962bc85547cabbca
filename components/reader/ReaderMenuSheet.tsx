import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export type MenuItem = Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'onPress'>;

interface ReaderMenuSheetProps {
  isOpen: boolean;
  items: MenuItem[];
  onClose(): void;
}

export function ReaderMenuSheet({ isOpen, items, onClose }: ReaderMenuSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reader.menu')}>
      <View>
        {items.map(({ onPress, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            onPress={
              onPress &&
              (() => {
                onClose();
                onPress();
              })
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
