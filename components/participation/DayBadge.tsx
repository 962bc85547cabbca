import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormatter } from '@/hooks/ui/useFormatter';

/** The weekday and the day of the month of `date`, which is `YYYY-MM-DD`. */
export function DayBadge({ date }: { date: string }) {
  const styles = useStyles();
  const { formatDayMonth, formatWeekday } = useFormatter();
  const day = new Date(date);
  return (
    <Column accessible role="img" aria-label={formatDayMonth(date)} style={styles.badge}>
      <AppText variant="overline" color="primary">
        {formatWeekday(day.getUTCDay(), 'short')}
      </AppText>
      <AppText variant="figure" color="primary">
        {day.getUTCDate()}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: CONTROL_HEIGHT,
    gap: 0,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
}));
