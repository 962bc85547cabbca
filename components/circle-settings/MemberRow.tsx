import type { Membership } from '@inkfold/core/documents/membership';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';

import { MemberAvatar } from '../circles/MemberAvatar';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface MemberRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  member: Membership;
  teamName?: string;
}

export function MemberRow({ member, teamName, ...rowProps }: MemberRowProps) {
  const { t } = useTranslation();
  const { userId, displayName, role } = member;
  const isSelf = userId === useSession().userId;
  return (
    <ListRow
      {...rowProps}
      title={isSelf ? t('circleSettings.members.you', { name: displayName }) : displayName}
      subtitle={[t(`common.roles.${role}`), teamName].filter(Boolean).join(' · ')}
      leading={<MemberAvatar member={member} />}
    />
  );
}
