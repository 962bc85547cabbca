import { isEditorRole } from '@inkfold/core/documents/membership';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SuggestionCard } from '@/components/ui/SuggestionCard';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useDismissal } from '@/hooks/circles/useDismissal';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Explains what pushes are for before the system asks. It is offered once in each circle. */
export function NotificationPrompt({ circle, membership }: OwnCircle) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, requestPermission } = useNotificationPermission();
  const { isDismissed, dismiss } = useDismissal(circle.id, 'notifications', 'once');
  if (permission !== 'requestable' || isDismissed || !circle.openIssue) return null;

  const messageKey = isEditorRole(membership.role) ? 'promptMessageEditor' : 'promptMessage';
  return (
    <SuggestionCard
      picture={
        <View style={styles.badge}>
          <Icon name="bell-ring-outline" size={26} color="warning" />
        </View>
      }
      title={t('device.notifications.promptTitle')}
      message={t(`device.notifications.${messageKey}`, { name: circle.name })}
      acceptLabel={t('device.notifications.allow')}
      onAccept={() => void requestPermission().then(dismiss)}
      onDismiss={dismiss}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningTint,
  },
}));
