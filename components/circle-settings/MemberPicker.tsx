import type { Membership } from '@inkfold/core/documents/membership';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { useMembers } from '@/hooks/circles/useMembers';
import { useAction } from '@/hooks/data/useAction';
import { matchesSearch } from '@/locales/matchesSearch';

import { AppText } from '../ui/AppText';
import { ErrorBanner } from '../ui/Banner';
import { LoadingState } from '../ui/LoadingState';
import { SearchField } from '../ui/SearchField';
import { MemberRow } from './MemberRow';

const MAX_MATCH_COUNT = 20;

interface MemberPickerProps {
  circleId: string;
  isEligible(member: Membership): boolean;
  pickMember(member: Membership): Promise<unknown>;
}

/** A search over the circle's members, for a sheet. It shows the first matches. */
export function MemberPicker({ circleId, isEligible, pickMember }: MemberPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [search, setSearch] = useState('');
  const members = useMembers(circleId, true);
  const picking = useAction(pickMember);
  const matches = (members.data ?? [])
    .filter((member) => isEligible(member) && matchesSearch(member.displayName, search))
    .slice(0, MAX_MATCH_COUNT);

  if (!members.data) return <LoadingState state={members} />;
  return (
    <>
      <SearchField
        placeholder={t('circleSettings.members.searchByName')}
        value={search}
        onChangeText={setSearch}
      />
      <ErrorBanner error={picking.error ?? members.error} />
      {picking.isPending && <ActivityIndicator color={colors.primary} />}
      <View>
        {matches.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => picking.run(member)} />
        ))}
        {matches.length === 0 && members.isComplete && (
          <AppText color="muted">{t('common.noMatches')}</AppText>
        )}
      </View>
    </>
  );
}
