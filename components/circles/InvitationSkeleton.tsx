import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { QR_SIZE } from './InvitationCard';

/** The shape of an `InvitationCard` with its `InviteCode`. */
export function InvitationSkeleton({ isRegenerating = false }: { isRegenerating?: boolean }) {
  const { t } = useTranslation();
  const label = t(isRegenerating ? 'circles.invite.regenerating' : 'common.loading');
  return (
    <Card>
      <Column gap="xl" accessible role="progressbar" aria-label={label} style={styles.content}>
        <Skeleton width="70%" height={48} />
        <Skeleton width="85%" height={40} />
        <Skeleton width={QR_SIZE} height={QR_SIZE} />
        {isRegenerating ? (
          <AppText color="muted" isCentered>
            {label}
          </AppText>
        ) : (
          <Skeleton width={QR_SIZE} height={36} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: SPACING.lg },
});
