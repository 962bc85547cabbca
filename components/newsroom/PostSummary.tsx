import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface PostSummaryProps {
  title: string;
  detail?: string;
  pill: ComponentProps<typeof Pill>;
  thumbnail: ReactNode;
  onPress(): void;
  /** The content of the options sheet. */
  renderActions(closeSheet: () => void): ReactNode;
  /** Notices below the summary. */
  children?: ReactNode;
}

/** The card of one of the user's posts in the Newsroom. */
export function PostSummary({ title, detail, pill, renderActions, ...props }: PostSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const label = [title, detail, pill.label].filter(Boolean).join(', ');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable label={label} onPress={props.onPress} style={styles.summary}>
          <View style={styles.thumbnail}>{props.thumbnail}</View>
          <Column gap="xs" style={styles.texts}>
            <AppText variant="subheading" numberOfLines={2}>
              {title}
            </AppText>
            {detail && (
              <AppText variant="small" color="muted">
                {detail}
              </AppText>
            )}
            <Pill {...pill} />
          </Column>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          color="muted"
          label={t('newsroom.options', { title })}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {props.children}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        {renderActions(closeSheet)}
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.sm + 2, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  texts: { flex: 1 },
}));
