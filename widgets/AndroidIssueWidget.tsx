import { PAPER_STYLES } from '@inkfold/core/typesetting/paperStyles';
import { FlexWidget, ImageWidget, TextWidget } from 'react-native-android-widget';

import type { ColorScheme } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import type { WidgetContent } from '@/services/HomeWidget';

import { getWidgetColors } from './getWidgetColors';

const MIN_MEDIUM_WIDTH = 240;
/** Padding, masthead, rule and the line of the next publication. */
const FIXED_HEIGHT = 84;
const ISSUE_NUMBER_HEIGHT = 16;

interface AndroidIssueWidgetProps {
  content: WidgetContent;
  colorScheme: ColorScheme;
  /** In dp. The launcher decides both, and the user can resize. */
  width: number;
  height: number;
}

/** The library calls this as a plain function, so it can use no hooks and no React Native views. */
export function AndroidIssueWidget({
  content,
  colorScheme,
  width,
  height,
}: AndroidIssueWidgetProps) {
  const { masthead, styleId, issueNumber, headline, nextPublication, photoBase64, url } = content;
  const { fonts } = PAPER_STYLES[styleId];
  const colors = getWidgetColors(content, colorScheme);
  const isSmall = width < MIN_MEDIUM_WIDTH;
  const storyHeight = Math.max(2 * ISSUE_NUMBER_HEIGHT, height - FIXED_HEIGHT);
  const fontSize = isSmall ? 13 : 17;
  const lineCount = Math.max(
    1,
    Math.floor((storyHeight - ISSUE_NUMBER_HEIGHT) / (fontSize * 1.35)),
  );
  const labelStyle = { fontFamily: fonts.label, fontSize: 11 };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[masthead, issueNumber, headline, nextPublication]
        .filter(Boolean)
        .join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SPACING.md,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.background,
      }}
    >
      <TextWidget
        text={masthead}
        maxLines={1}
        allowFontScaling={false}
        truncate="END"
        style={{ fontFamily: fonts.masthead, fontSize: isSmall ? 18 : 24, color: colors.text }}
      />
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 2,
          marginBottom: SPACING.xs,
          backgroundColor: colors.text,
        }}
      />
      <FlexWidget style={{ width: 'match_parent', height: storyHeight, flexDirection: 'row' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          {issueNumber !== '' && (
            <TextWidget text={issueNumber} style={{ ...labelStyle, color: colors.accent }} />
          )}
          <TextWidget
            text={headline}
            maxLines={lineCount}
            truncate="END"
            style={{ fontFamily: fonts.headline, fontSize, color: colors.text }}
          />
        </FlexWidget>
        {photoBase64 !== '' && (
          <ImageWidget
            image={`data:image/jpeg;base64,${photoBase64}`}
            imageWidth={Math.round(width * (isSmall ? 0.28 : 0.38))}
            imageHeight={Math.min(storyHeight, Math.round(width * 0.4))}
            resizeMode="cover"
            style={{ marginLeft: SPACING.sm }}
          />
        )}
      </FlexWidget>
      <TextWidget
        text={nextPublication}
        maxLines={1}
        truncate="END"
        style={{ ...labelStyle, marginTop: SPACING.xs, color: colors.muted }}
      />
    </FlexWidget>
  );
}
