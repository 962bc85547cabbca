import type { Circle } from '@inkfold/core/documents/circle';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useCircleSummary } from '@/hooks/circles/useCircleSummary';
import { useLiveData } from '@/hooks/data/useLiveData';
import { getMembersSource } from '@/services/queries/circleSources';

import { AppText } from '../ui/AppText';
import { MemberAvatar } from './MemberAvatar';

const AVATAR_COUNT = 5;
const AVATAR_SIZE = 24;

/** A few members' avatars and the member count. */
export function MemberAvatars({ circle }: { circle: Circle }) {
  const styles = useStyles();
  // A special edition's `memberCount` excludes its organiser and honorees.
  const members = (useLiveData(getMembersSource(circle.id, AVATAR_COUNT)).data ?? []).slice(
    0,
    circle.memberCount,
  );
  return (
    <View accessible aria-label={useCircleSummary()(circle)} style={styles.row}>
      {members.map((member) => (
        <View key={member.id} style={styles.ring}>
          <MemberAvatar member={member} size={AVATAR_SIZE} />
        </View>
      ))}
      <AppText variant="small" color="muted" style={styles.count}>
        {circle.memberCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: AVATAR_SIZE + 4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  ring: { marginRight: -6, borderWidth: 2, borderColor: colors.card, borderRadius: RADIUS.pill },
  count: { marginLeft: SPACING.md },
}));
