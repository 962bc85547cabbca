import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useColors } from '@/context/ThemeContext';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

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
  return (
    <>
      <View accessible role="img" aria-label={qrLabel}>
        <QRCode value={link} size={QR_SIZE} color={colors.header} backgroundColor={colors.sheet} />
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
