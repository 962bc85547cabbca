import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useContributors } from '@/hooks/special-edition/useContributors';

import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

/** The guest list of an edition that is still open. */
export function GuestRows({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contributors = useContributors(circle).data;
  const { id: circleId, memberCount: guestCount, memberLimit: guestLimit } = circle;
  const summary =
    contributors &&
    t('specialEdition.contributors.summary', {
      writerCount: contributors.filter(({ postCount }) => postCount > 0).length,
      totalCount: contributors.length,
    });
  return (
    <>
      {guestCount >= guestLimit && (
        <Banner
          tone="warning"
          icon="account-group-outline"
          message={t('specialEdition.panel.full')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="account-plus-outline"
          title={t('specialEdition.panel.invite')}
          subtitle={t('specialEdition.panel.guests', { guestCount, guestLimit })}
          onPress={() => navigation.navigate('Invite', { circleId })}
        />
        <ListRow
          icon="account-check-outline"
          title={t('specialEdition.contributors.title')}
          subtitle={summary ?? t('specialEdition.contributors.hint')}
          onPress={() => navigation.navigate('Contributors', { circleId })}
        />
        <ListRow
          icon="earth"
          title={t('specialEdition.browserPosts.title')}
          subtitle={t('specialEdition.browserPosts.hint')}
          onPress={() => navigation.navigate('BrowserPosts', { circleId })}
        />
      </RowGroup>
    </>
  );
}
