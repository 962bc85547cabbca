import { createQrCodePath } from '@inkfold/core/createQrCodePath';
import type { PaperStyleId } from '@inkfold/core/primitives';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { APP_FONTS } from '@/constants/fonts';
import { RADIUS, SHADOWS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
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

export const QR_SIZE = 184;

interface InviteCodeProps {
  link: string;
  code: string;
  qrLabel: string;
  caption: string;
}

/** The link as a QR code above the code to type, for an `InvitationCard`. */
export function InviteCode({ link, code, qrLabel, caption }: InviteCodeProps) {
  const colors = useColors();
  const { data, moduleCount } = createQrCodePath(link);
  return (
    <>
      <View accessible role="img" aria-label={qrLabel}>
        <Svg width={QR_SIZE} height={QR_SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
          <Path d={data} fill={colors.header} />
        </Svg>
      </View>
      <Column gap="xs">
        <AppText
          color="onSheet"
          isCentered
          selectable
          maxFontSizeMultiplier={1.2}
          testID="invite-code"
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="small" color="onSheetMuted" isCentered>
          {caption}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: 3 },
});
