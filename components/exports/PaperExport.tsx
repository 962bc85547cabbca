import type { Circle } from '@inkfold/core/documents/circle';
import { getEntitlements } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHiddenItems } from '@/hooks/participation/useHiddenItems';

import { CircleCover } from '../circles/CircleCover';
import { AppBar } from '../ui/AppBar';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ExportOverview } from './ExportOverview';

const COVER_WIDTH = 132;

export function PaperExport({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasHiddenItems = Boolean(useHiddenItems(circle.id)?.length);
  const { photoRetentionDays: dayCount } = getEntitlements(circle);
  const scope = circle.isSpecialEdition ? 'edition' : 'paper';
  const photosKey = dayCount === null ? 'paper.photos' : (`${scope}.recentPhotos` as const);

  if (!circle.latestIssue) {
    return (
      <Screen header={<AppBar title={t('dataExport.paper.shortTitle')} />}>
        <EmptyState
          icon="download-outline"
          title={t('dataExport.paper.emptyTitle')}
          message={t(`dataExport.${scope}.emptyMessage`)}
        >
          <Button
            label={t('dataExport.account.title')}
            variant="outline"
            onPress={() => navigation.navigate('DataExport', {})}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <ExportOverview
      circleId={circle.id}
      picture={<CircleCover circle={circle} width={COVER_WIDTH} />}
      heading={t('dataExport.paper.heading', { name: circle.name })}
      message={t(`dataExport.${scope}.message`)}
      contents={[
        {
          icon: 'newspaper-variant-outline',
          title: t(`dataExport.${scope}.issues.title`),
          subtitle: t(`dataExport.${scope}.issues.hint`),
        },
        {
          icon: 'image-outline',
          title: t(`dataExport.${photosKey}.title`, { dayCount }),
          subtitle: t(`dataExport.${photosKey}.hint`),
        },
      ]}
      notice={hasHiddenItems && <Banner message={t('dataExport.paper.hiddenItems')} />}
    />
  );
}
