import type { Circle } from '@inkfold/core/documents/circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { PaperIllustration } from '@/components/ui/PaperIllustration';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { SHADOWS, SPACING } from '@/constants/layout';
import { useRecentPhotos } from '@/hooks/cartoon/useRecentPhotos';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { SampleDrawing } from './SampleDrawing';

/** What a free circle sees: the member's own photo as a cartoon, and what a plan adds. */
export function CartoonPlanOffer({ circle }: { circle: Circle }) {
  const circleId = circle.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [photoKey] = useRecentPhotos(circleId).photoKeys;
  return (
    <Screen
      header={
        <AppBar
          title={t('cartoon.title.cartoon', { context: getIntervalContext(circle) })}
          leading="close"
        />
      }
      footer={
        <Button
          label={t('cartoon.offer.seePlans')}
          variant="accent"
          onPress={() => navigation.navigate('Plans', { circleId })}
        />
      }
    >
      <Column style={styles.picture}>
        {photoKey ? (
          <SampleDrawing
            circleId={circleId}
            photoKey={photoKey}
            width={260}
            style={styles.drawing}
          />
        ) : (
          <PaperIllustration icon="brush" />
        )}
      </Column>
      <AppText variant="title" role="heading" isCentered>
        {t('cartoon.offer.title')}
      </AppText>
      <AppText color="muted" isCentered>
        {t('cartoon.offer.message')}
      </AppText>
      <Card>
        <Hint icon="brush" color="text" text={t('cartoon.offer.drawings')} />
        <Hint icon="comment-text-outline" color="text" text={t('cartoon.offer.comics')} />
        <Hint icon="account-group-outline" color="text" text={t('cartoon.offer.everyone')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingVertical: SPACING.sm },
  drawing: { boxShadow: SHADOWS.floating },
});
