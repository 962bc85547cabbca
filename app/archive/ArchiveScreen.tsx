import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ArchiveList } from '@/components/archive/ArchiveList';
import { CircleSwitcher } from '@/components/circles/CircleSwitcher';
import { NoCirclesState } from '@/components/circles/NoCirclesState';
import { SearchButton } from '@/components/search/SearchButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSelectedCircle } from '@/hooks/circles/useCircles';
import { getRemovalCount } from '@/state/issues/getRemovalCount';

export function ArchiveScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selected = useSelectedCircle();
  if (!selected.data) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.Archive')} />}>
        {selected.data === null ? <NoCirclesState /> : <LoadingState state={selected} />}
      </Screen>
    );
  }

  const { circle } = selected.data;
  const title = (
    <>
      <AppText variant="display" color="onHeader" role="heading" maxFontSizeMultiplier={1.3}>
        {t('common.tabs.Archive')}
      </AppText>
      <CircleSwitcher circle={circle} variant="body" />
    </>
  );
  const yearbookButton = !circle.isSpecialEdition && (
    <IconButton
      icon="book-open-page-variant-outline"
      color="onHeader"
      fill="headerControl"
      label={t('archive.yearbook')}
      onPress={() => navigation.navigate('Yearbook', { circleId: circle.id })}
    />
  );
  const header = (
    <TabHeader title={title} actions={yearbookButton}>
      {circle.latestIssue && <SearchButton circleId={circle.id} />}
    </TabHeader>
  );
  return (
    <Screen header={header} isScrollDisabled>
      {/* A removal can change the covers of older pages, which are not live. */}
      <ArchiveList key={`${circle.id}.${getRemovalCount(circle)}`} circle={circle} />
    </Screen>
  );
}
