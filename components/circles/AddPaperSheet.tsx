import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function AddPaperSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choices = [
    {
      name: 'create',
      icon: 'newspaper-plus',
      openScreen: () => navigation.navigate('CreateCircle'),
    },
    {
      name: 'createEdition',
      icon: 'gift-outline',
      openScreen: () => navigation.navigate('EditionSetup', {}),
    },
    {
      name: 'join',
      icon: 'ticket-confirmation-outline',
      openScreen: () => navigation.navigate('Join', {}),
    },
  ] as const;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('circles.add')}>
      <View>
        {choices.map(({ name, icon, openScreen }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`circles.${name}`)}
            subtitle={t(`circles.${name}Hint`)}
            onPress={() => {
              onClose();
              openScreen();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
