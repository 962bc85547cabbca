import {
  notificationKindSchema,
  type NotificationKind,
  type User,
} from '@inkfold/core/documents/user';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import { useUpdateUser } from '@/hooks/account/useUser';
import { useOptimisticValue } from '@/hooks/data/useOptimisticValue';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

import { Banner } from '../ui/Banner';
import { RowGroup, Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  issuePublished: 'newspaper-variant-outline',
  reminder: 'bell-outline',
  report: 'shield-alert-outline',
  joinRefused: 'account-alert-outline',
  plan: 'star-outline',
};

export function NotificationSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const { permission, requestPermission } = useNotificationPermission();
  const [mutedKinds, setMutedKinds] = useOptimisticValue(
    user.mutedNotifications,
    (mutedNotifications) => updateUser({ mutedNotifications }),
  );

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    setMutedKinds(isEnabled ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <Section title={t('settings.sections.notifications')}>
      {permission !== null && permission !== 'granted' && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t(`settings.notifications.${permission}`)}
          action={{
            label: t(
              `settings.notifications.${permission === 'blocked' ? 'openSettings' : 'allow'}`,
            ),
            onPress: requestPermission,
          }}
        />
      )}
      <RowGroup>
        {notificationKindSchema.options.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`settings.notifications.${kind}.title`)}
            subtitle={t(`settings.notifications.${kind}.hint`)}
            icon={KIND_ICONS[kind]}
            value={!mutedKinds.includes(kind)}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
