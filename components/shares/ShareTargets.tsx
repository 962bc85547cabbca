import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useCircleSummary } from '@/hooks/circles/useCircleSummary';

import { CircleCover } from '../circles/CircleCover';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';
import { Column } from '../ui/Stack';

const COVER_WIDTH = 40;

interface ShareTargetsProps {
  ownCircles: OwnCircle[];
  onChoose(ownCircle: OwnCircle): void;
}

/** The papers that can take a share, or the ways to get one. */
export function ShareTargets({ ownCircles, onChoose }: ShareTargetsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getSummary = useCircleSummary();
  if (ownCircles.length === 0) {
    return (
      <Column>
        <AppText variant="subheading" role="heading">
          {t('share.noPaperTitle')}
        </AppText>
        <AppText color="muted">{t('share.noPaperMessage')}</AppText>
        <Button label={t('circles.create')} onPress={() => navigation.navigate('CreateCircle')} />
        <Button
          label={t('circles.join')}
          variant="outline"
          onPress={() => navigation.navigate('Join', {})}
        />
      </Column>
    );
  }
  return (
    <Section title={t('share.choose')}>
      <RowGroup>
        {ownCircles.map((ownCircle) => (
          <ListRow
            key={ownCircle.circle.id}
            title={ownCircle.circle.name}
            subtitle={getSummary(ownCircle.circle)}
            leading={<CircleCover circle={ownCircle.circle} width={COVER_WIDTH} />}
            onPress={() => onChoose(ownCircle)}
          />
        ))}
      </RowGroup>
      <Hint icon="lock-outline" text={t('share.draftHint')} />
    </Section>
  );
}
