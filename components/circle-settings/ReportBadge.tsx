import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';

/** The end of a row that opens the reports: the number of open ones, if any, and a chevron. */
export function ReportBadge({ count }: { count: number | undefined }) {
  return (
    <Row gap="xs">
      <View>{count ? <Pill label={String(count)} tone="warning" /> : null}</View>
      <Icon name="chevron-right" color="muted" />
    </Row>
  );
}
