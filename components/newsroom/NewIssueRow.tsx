import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';

import { CircleCover } from '../circles/CircleCover';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

const COVER_WIDTH = 48;

/** Leads to the circle's latest issue until the user has opened it. */
export function NewIssueRow({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openedIssueIds = useStore(useSession().selection, (state) => state.openedIssueIds);
  const { id: circleId, latestIssue } = circle;
  if (!latestIssue || openedIssueIds.includes(latestIssue.id)) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<CircleCover circle={circle} width={COVER_WIDTH} />}
        title={t('newsroom.newIssue.title', { number: latestIssue.number })}
        subtitle={t('newsroom.newIssue.hint')}
        onPress={() => navigation.navigate('Reader', { circleId, issueId: latestIssue.id })}
      />
    </RowGroup>
  );
}
