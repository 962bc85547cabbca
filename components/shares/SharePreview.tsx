import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useShareSummary } from '@/hooks/shares/useShareSummary';
import type { SharedContent } from '@/state/shares/ShareInbox';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Row } from '../ui/Stack';
import { SharedThumbnail } from './SharedThumbnail';

const MAX_TILE_COUNT = 4;
/** More than the visible lines hold, so that a long text is not laid out whole. */
const EXCERPT_LENGTH = 500;

/** The first photos and lines of what was shared. */
export function SharePreview({ content }: { content: SharedContent }) {
  const styles = useStyles();
  const getSummary = useShareSummary();
  const { text, photoIds } = content;
  const shownIds =
    photoIds.length > MAX_TILE_COUNT ? photoIds.slice(0, MAX_TILE_COUNT - 1) : photoIds;
  const hiddenCount = photoIds.length - shownIds.length;
  const tileStyle = [styles.tile, { aspectRatio: photoIds.length === 1 ? 2 : 1 }];
  return (
    <Card>
      {photoIds.length > 0 && (
        <Row gap="sm" aria-hidden>
          {shownIds.map((photoId) => (
            <SharedThumbnail key={photoId} photoId={photoId} style={tileStyle} />
          ))}
          {hiddenCount > 0 && (
            <View style={[tileStyle, styles.counter]}>
              <AppText variant="strong" color="primary" maxFontSizeMultiplier={1.3}>
                +{hiddenCount}
              </AppText>
            </View>
          )}
        </Row>
      )}
      {text !== '' && (
        <AppText variant="prose" numberOfLines={3}>
          {text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </AppText>
      )}
      <Hint
        icon={photoIds.length > 0 ? 'image-outline' : 'text-box-outline'}
        text={getSummary(content)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1 },
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
}));
