import { setMemberTeamContract } from '@inkfold/core/contracts/members';
import type { Membership } from '@inkfold/core/documents/membership';
import type { Team } from '@inkfold/core/documents/team';
import { sortMembers } from '@inkfold/core/members/sortMembers';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useLiveData } from '@/hooks/data/useLiveData';
import { useErrorToast } from '@/hooks/ui/useErrorMessage';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { getTeamMembersSource } from '@/services/queries/moderationSources';

import { AppText } from '../ui/AppText';
import { OfflineBanner } from '../ui/Banner';
import { GroupedListItem } from '../ui/GroupedListItem';
import { IconButton } from '../ui/IconButton';
import { LoadingState } from '../ui/LoadingState';
import { useContentStyle } from '../ui/Screen';
import { RowGroup } from '../ui/Section';
import { SheetRow } from '../ui/SheetRow';
import { Column } from '../ui/Stack';
import { MemberPicker } from './MemberPicker';
import { MemberRow } from './MemberRow';

interface TeamMembersProps {
  team: Team;
  nameRow: ReactNode;
  deleteRow: ReactNode;
}

export function TeamMembers({ team, nameRow, deleteRow }: TeamMembersProps) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const contentStyle = useContentStyle();
  const showError = useErrorToast();
  const { circleId } = team;
  const state = useLiveData(getTeamMembersSource(circleId, team.id));
  const members = sortMembers(state.data ?? [], useLanguage());

  function setTeam({ userId: memberId }: Membership, teamId: string | null) {
    return backend.call(setMemberTeamContract, { circleId, memberId, teamId });
  }

  return (
    <FlashList
      data={members}
      keyExtractor={(member) => member.id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <OfflineBanner blocksChanges />
          <RowGroup>
            {nameRow}
            <SheetRow title={t('circleSettings.teams.addMember')} icon="account-plus-outline">
              {() => (
                <MemberPicker
                  circleId={circleId}
                  isEligible={({ teamId }) => teamId !== team.id}
                  pickMember={(member) => setTeam(member, team.id)}
                />
              )}
            </SheetRow>
          </RowGroup>
          <AppText variant="overline" color="muted" role="heading">
            {t('circleSettings.members.title')}
          </AppText>
        </Column>
      }
      renderItem={({ item, index }) => (
        <GroupedListItem index={index} itemCount={members.length}>
          <MemberRow
            member={item}
            trailing={
              <IconButton
                icon="minus-circle-outline"
                color="muted"
                label={t('circleSettings.teams.removeMember', { name: item.displayName })}
                onPress={() => setTeam(item, null).catch(showError)}
              />
            }
          />
        </GroupedListItem>
      )}
      ListEmptyComponent={
        state.data ? (
          <AppText color="muted">{t('circleSettings.teams.noMembers')}</AppText>
        ) : (
          <LoadingState state={state} />
        )
      }
      ListFooterComponent={<RowGroup>{deleteRow}</RowGroup>}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
});
