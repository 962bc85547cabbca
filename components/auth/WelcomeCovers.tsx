import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SAMPLE_PHOTOS } from '@/constants/samplePhotos';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { SAMPLE_TEXTS } from '@/locales/getSampleIssue';

import { MiniaturePaper } from '../circles/MiniaturePaper';

const MAX_COVER_WIDTH = 230;
const SIDE_SCALE = 0.78;

function renderPicture(photoKey: string) {
  return <Image source={SAMPLE_PHOTOS[photoKey]} style={StyleSheet.absoluteFill} />;
}

/** Three front pages, fanned out. */
export function WelcomeCovers() {
  const texts = SAMPLE_TEXTS[useLanguage()];
  const width = Math.min(MAX_COVER_WIDTH, useWindowDimensions().height * 0.25);
  const sideWidth = width * SIDE_SCALE;
  const getSideStyle = (direction: -1 | 1) => [
    styles.side,
    { transform: [{ translateX: direction * width * 0.5 }, { rotate: `${direction * 9}deg` }] },
  ];
  return (
    <View style={styles.container}>
      <View style={getSideStyle(-1)}>
        <MiniaturePaper
          title={texts.clubTitle}
          styleId="sport"
          headline={texts.clubHeadline}
          picture={renderPicture('crag')}
          width={sideWidth}
        />
      </View>
      <View style={getSideStyle(1)}>
        <MiniaturePaper
          title={texts.editionTitle}
          styleId="celebration"
          headline={texts.editionHeadline}
          picture={renderPicture('birthday')}
          width={sideWidth}
        />
      </View>
      <MiniaturePaper
        title={texts.title}
        styleId="classic"
        headline={texts.cat.headline}
        picture={renderPicture('cat')}
        width={width}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  side: { position: 'absolute', top: '18%' },
});
