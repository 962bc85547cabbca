import type { IssueContent, Story } from '@inkfold/core/issue/IssueContent';
import { layoutClipping } from '@inkfold/core/typesetting/layoutClipping';
import { getPalette } from '@inkfold/core/typesetting/paperStyles';
import { useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { RADIUS, SHADOWS } from '@/constants/layout';
import { useColorScheme } from '@/context/ThemeContext';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { PageView } from './PageView';

interface StoryPreviewProps {
  /** Supplies the masthead, the style and the language. See `createIssueContent`. */
  content: IssueContent;
  stories: Story[];
  loadPhoto: PhotoLoader;
}

/** One story or picture story under its paper's masthead, as wide as its parent and as tall as it needs. */
export function StoryPreview({ content, stories, loadPhoto }: StoryPreviewProps) {
  const palette = getPalette(content.style, useColorScheme(), content.accentColor);
  const [width, setWidth] = useState(0);
  const page = useMemo(
    () =>
      width > 0 ? layoutClipping(content, stories, { width, pixelRatio: PixelRatio.get() }) : null,
    [content, stories, width],
  );
  return (
    <View
      testID="story-preview"
      style={styles.sheet}
      onLayout={(event) => setWidth(Math.floor(event.nativeEvent.layout.width))}
    >
      {page && <PageView page={page} palette={palette} loadPhoto={loadPhoto} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', overflow: 'hidden', borderRadius: RADIUS.xs, boxShadow: SHADOWS.paper },
});
