import { LEGAL_TEXTS } from '@inkfold/core/legal/legalTexts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useSelectedCircle } from '@/hooks/circles/useCircles';
import { useLanguage } from '@/hooks/ui/useLanguage';

import { ActionRow } from '../ui/ActionRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appStore } = useServices();
  const { privacy, terms } = LEGAL_TEXTS[useLanguage()];
  const circle = useSelectedCircle().data?.circle;
  return (
    <Section title={t('settings.sections.about')}>
      <RowGroup>
        {circle && (
          <ListRow
            title={t('settings.plans.title')}
            subtitle={t('settings.plans.hint', { name: circle.name })}
            icon="star-outline"
            onPress={() => navigation.navigate('Plans', { circleId: circle.id })}
          />
        )}
        <ActionRow
          title={t('settings.rate')}
          icon="heart-outline"
          performAction={() => appStore.requestReview()}
        />
        <ListRow
          title={privacy.title}
          icon="shield-lock-outline"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={terms.title}
          icon="file-document-outline"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          title={t('settings.licenses.title')}
          icon="script-text-outline"
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Section>
  );
}
