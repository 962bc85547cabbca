import type { RenditionSize } from '@inkfold/core/contracts/media';
import type { Page, PageElement, PathElement } from '@inkfold/core/typesetting/Page';
import type { Palette } from '@inkfold/core/typesetting/paperStyles';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PAGE_RENDITION_SIZE } from '@/state/photos/PhotoCache';
import type { PhotoLoader } from '@/state/photos/PhotoLoader';

import { getRectStyle } from './getRectStyle';
import { PaperLine } from './PaperLine';
import { PaperPhoto } from './PaperPhoto';
import { PaperTextBlock } from './PaperTextBlock';

function PaperShape({ shape, palette }: { shape: PathElement; palette: Palette }) {
  // Android clips an SVG to its bounds, and a stroke extends beyond the path's.
  const padding = shape.strokeWidth * shape.scale;
  const width = shape.width + 2 * padding;
  const height = shape.height + 2 * padding;
  return (
    <View style={getRectStyle({ x: shape.x - padding, y: shape.y - padding, width, height })}>
      <Svg width={width} height={height}>
        <Path
          d={shape.data}
          transform={`translate(${padding} ${padding}) scale(${shape.scale})`}
          fill={shape.fill ? palette[shape.fill] : 'none'}
          stroke={shape.stroke ? palette[shape.stroke] : 'none'}
          strokeWidth={shape.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export interface PageCanvasProps {
  page: Page;
  palette: Palette;
  loadPhoto: PhotoLoader;
  photoSize?: RenditionSize;
  /** Receives the index in `page.elements` of a photo that is displayed or has failed. */
  onPhotoSettled?(elementIndex: number): void;
}

/** Draws a laid-out page. It is hidden from screen readers, which get whole paragraphs from `PageView`. */
export const PageCanvas = memo(function PageCanvas({
  page,
  palette,
  loadPhoto,
  photoSize = PAGE_RENDITION_SIZE,
  onPhotoSettled,
}: PageCanvasProps) {
  function renderElement(element: PageElement, index: number) {
    switch (element.kind) {
      case 'line':
        return <PaperLine key={index} line={element} color={palette[element.color]} />;
      case 'nativeText':
        return <PaperTextBlock key={index} element={element} palette={palette} />;
      case 'path':
        return <PaperShape key={index} shape={element} palette={palette} />;
      case 'rect':
        return (
          <View
            key={index}
            style={[getRectStyle(element), { backgroundColor: palette[element.color] }]}
          />
        );
      case 'photo':
        return (
          <PaperPhoto
            key={index}
            element={element}
            size={photoSize}
            placeholderColor={palette.tint}
            loadPhoto={loadPhoto}
            onSettled={() => onPhotoSettled?.(index)}
          />
        );
    }
  }

  return (
    <View
      aria-hidden
      testID={`paper-canvas-${page.number}`}
      style={[
        styles.canvas,
        { width: page.width, height: page.height, backgroundColor: palette.background },
      ]}
    >
      {page.elements.map(renderElement)}
    </View>
  );
});

const styles = StyleSheet.create({ canvas: { overflow: 'hidden', pointerEvents: 'none' } });
