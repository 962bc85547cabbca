import type { PaperStyleId } from '@inkfold/core/primitives';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { APP_FONTS } from '@/constants/fonts';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Masthead } from './Masthead';

const MAX_WIDTH = 420;

interface InvitationCardProps {
  title: string;
  styleId: PaperStyleId;
  banner: string;
  children: ReactNode;
}

/** A notice under the paper's own masthead. */
export function InvitationCard({ title, styleId, banner, children }: InvitationCardProps) {
  const styles = useStyles();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SPACING.lg);
  return (
    <View style={[styles.card, { width }]}>
      <Masthead title={title} styleId={styleId} width={width - 2 * SPACING.xl} />
      <View style={styles.banner}>
        <AppText variant="overline" color="onSheet" isCentered style={styles.bannerText}>
          {banner}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.sheetTint,
    backgroundColor: colors.sheet,
    boxShadow: SHADOWS.card,
  },
  banner: {
    paddingVertical: 2,
    borderTopWidth: 3,
    borderBottomWidth: 1,
    borderColor: colors.onSheet,
  },
  bannerText: { fontFamily: APP_FONTS.label, fontWeight: 'normal' },
  content: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm },
}));
