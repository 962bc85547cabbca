import type { YearbookRequest } from '@inkfold/core/contracts/pdf';
import { getErrorCode } from '@inkfold/core/errors';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useYearbookBuild } from '@/hooks/plans/useYearbookBuild';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LabelledProgress } from '../ui/LabelledProgress';
import { Row } from '../ui/Stack';

/** The yearbook screen's footer: start the build, follow it, then share or print. */
export function YearbookActions({ request }: { request: YearbookRequest }) {
  const { t } = useTranslation();
  const { build, refresh, sharing, printing } = useYearbookBuild(request);
  const { year } = request;

  if (build?.status === 'building') {
    return (
      <LabelledProgress
        progress={build.progress}
        label={t('plans.yearbook.building')}
        hint={t('plans.yearbook.buildingHint')}
      />
    );
  }

  if (build?.status === 'ready') {
    return (
      <>
        <Banner
          tone="success"
          icon="check-decagram"
          message={t('plans.yearbook.ready', { year })}
        />
        <AppText variant="small" color="muted">
          {t('plans.yearbook.bindingHint')}
        </AppText>
        <ErrorBanner error={sharing.error ?? printing.error} />
        <Row gap="sm" isWrapping>
          <Button
            label={t('plans.yearbook.print')}
            icon="printer-outline"
            variant="outline"
            isLoading={printing.isPending}
            style={styles.button}
            onPress={printing.run}
          />
          <Button
            label={t('plans.yearbook.share')}
            icon="share-variant"
            isLoading={sharing.isPending}
            style={styles.button}
            onPress={sharing.run}
          />
        </Row>
      </>
    );
  }

  if (getErrorCode(refresh.error) === 'notFound') {
    return <Banner message={t('plans.yearbook.noStories', { year })} />;
  }

  return (
    <>
      {build?.status === 'failed' && (
        <Banner tone="danger" icon="alert-circle-outline" message={t('plans.yearbook.failed')} />
      )}
      <ErrorBanner error={refresh.error} />
      <Button
        label={t('plans.yearbook.build')}
        icon="book-open-page-variant-outline"
        isLoading={refresh.isPending}
        onPress={refresh.run}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
