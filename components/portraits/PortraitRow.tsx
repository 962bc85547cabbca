import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOwnMemberships } from '@/hooks/circles/useCircles';

import { MemberAvatar } from '../circles/MemberAvatar';
import { ListRow } from '../ui/ListRow';

/** Opens the user's portrait in one circle, or without `circleId` in all of them. */
export function PortraitRow({ circleId }: { circleId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useOwnMemberships().data?.find(
    (candidate) => candidate.portrait && (!circleId || candidate.circleId === circleId),
  );
  return (
    <ListRow
      title={t(circleId ? 'portraits.circleTitle' : 'portraits.title')}
      subtitle={t(membership ? 'portraits.on' : 'portraits.off')}
      icon="account-circle-outline"
      trailing={membership && <MemberAvatar member={membership} />}
      onPress={() => navigation.navigate('Portrait', { circleId })}
    />
  );
}
