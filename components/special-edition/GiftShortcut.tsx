import type { Circle } from '@inkfold/core/documents/circle';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCircle } from '@/hooks/circles/useCircles';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

/** Leads the organiser of a published edition to the gift, because its card opens the reader. */
export function GiftShortcut({ circle: { id: circleId, honoree } }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useCircle(circleId).data?.membership.role;
  if (!role || !isEditorRole(role)) return null;
  return (
    <RowGroup>
      <ListRow
        icon="gift-outline"
        title={t('specialEdition.gift.shortcut', { honoree })}
        subtitle={t('specialEdition.gift.title')}
        onPress={() => navigation.navigate('Gift', { circleId })}
      />
    </RowGroup>
  );
}
