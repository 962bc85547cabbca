import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StylePreview } from '../circles/StylePreview';

/** Three front pages, fanned out. */
export function WelcomeCovers() {
  const { t } = useTranslation();
  const width = Math.min(220, useWindowDimensions().height * 0.24);
  return (
    <View style={styles.container}>
      <StylePreview title={t('circles.form.namePlaceholder')} styleId="classic" width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
