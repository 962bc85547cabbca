import { isEditorRole, type Membership } from '@inkfold/core/documents/membership';
import { canRemoveMember } from '@inkfold/core/members/memberPermissions';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useMembers } from '@/hooks/circles/useMembers';
import { useTeams } from '@/hooks/circles/useTeams';
import { useSheetItem } from '@/hooks/ui/useSheetItem';
import { matchesSearch } from '@/locales/matchesSearch';

import { AppText } from '../ui/AppText';
import { OfflineBanner } from '../ui/Banner';
import { GroupedListItem } from '../ui/GroupedListItem';
import { LoadingState } from '../ui/LoadingState';
import { ProgressBar } from '../ui/ProgressBar';
import { useContentStyle } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Column } from '../ui/Stack';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

export function MemberList({ circle, membership: viewer }: OwnCircle) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [search, setSearch] = useState('');
  const [needsAll, setNeedsAll] = useState(false);
  const members = useMembers(circle.id, needsAll);
  const teams = useTeams(circle).data ?? [];
  const sheet = useSheetItem<Membership>();

  const getTeamName = ({ teamId }: Membership) => teams.find(({ id }) => id === teamId)?.name;
  const hasActions = (member: Membership) =>
    canRemoveMember(viewer, member) ||
    (isEditorRole(viewer.role) && (teams.length > 0 || member.portrait !== undefined));
  const matches = (members.data ?? []).filter((member) =>
    matchesSearch([member.displayName, getTeamName(member)].join(' '), search),
  );
  const isLoading = !members.data || (needsAll && !members.isComplete);
  const sheetMember = members.data?.find(({ id }) => id === sheet.item?.id) ?? sheet.item;
  const summary = t('circleSettings.members.summary', {
    count: circle.memberCount,
    limit: circle.memberLimit,
  });

  function changeSearch(text: string) {
    setSearch(text);
    setNeedsAll(true);
  }

  return (
    <>
      <Column style={[contentStyle, styles.header]}>
        <SearchField
          placeholder={t(`circleSettings.members.${teams.length > 0 ? 'search' : 'searchByName'}`)}
          value={search}
          onChangeText={changeSearch}
        />
      </Column>
      <FlashList
        data={matches}
        keyExtractor={(member) => member.id}
        contentContainerStyle={{ ...contentStyle, paddingTop: SPACING.sm }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => matches.length > 0 && setNeedsAll(true)}
        ListHeaderComponent={
          <Column gap="sm" style={styles.summary}>
            <OfflineBanner />
            <AppText variant="small" color="muted">
              {summary}
            </AppText>
            <ProgressBar label={summary} progress={circle.memberCount / circle.memberLimit} />
            {circle.isSpecialEdition && (
              <AppText variant="small" color="muted">
                {t('specialEdition.browserPosts.unlisted')}
              </AppText>
            )}
          </Column>
        }
        renderItem={({ item, index }) => (
          <GroupedListItem index={index} itemCount={matches.length}>
            <MemberRow
              member={item}
              teamName={getTeamName(item)}
              onPress={hasActions(item) ? () => sheet.open(item) : undefined}
            />
          </GroupedListItem>
        )}
        ListFooterComponent={
          <Column style={styles.footer}>
            {isLoading && <LoadingState state={members} />}
            {!isLoading && matches.length === 0 && (
              <AppText color="muted" isCentered>
                {t('common.noMatches')}
              </AppText>
            )}
          </Column>
        }
      />
      {sheetMember && (
        <MemberSheet
          viewer={viewer}
          member={sheetMember}
          teams={teams}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  summary: { paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.lg },
});
