import type { PaperStyleId } from '@inkfold/core/primitives';
import { getPalette, PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';
import { StyleSheet, Text, View } from 'react-native';

interface MiniatureNoticeProps {
  headline: string;
  styleId: PaperStyleId;
  /** One percent of the miniature's width. */
  unit: number;
}

/** The double frame of serious news, on a `MiniaturePaper`. */
export function MiniatureNotice({ headline, styleId, unit }: MiniatureNoticeProps) {
  const color = getPalette(styleId, 'light').text;
  const fontSize = 7.6 * unit;
  return (
    <View
      style={{
        height: 58 * unit,
        padding: 0.8 * unit,
        borderWidth: 0.3 * unit,
        borderColor: color,
      }}
    >
      <View
        style={[
          styles.frame,
          { padding: 4 * unit, gap: 3 * unit, borderWidth: 0.7 * unit, borderColor: color },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={4}
          style={{
            fontFamily: PAPER_STYLES[styleId].fonts.body,
            fontSize,
            lineHeight: fontSize * 1.2,
            color,
            textAlign: 'center',
          }}
        >
          {headline}
        </Text>
        <View style={{ width: 10 * unit, height: 0.35 * unit, backgroundColor: color }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
