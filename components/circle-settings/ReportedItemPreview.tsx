import type { ReportedItem } from '@inkfold/core/contracts/removal';
import { findPrintedItem, type PrintedItem } from '@inkfold/core/participation/findPrintedItem';
import { KIND_FIELD_NAMES } from '@inkfold/core/posts/kindFields';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIssueContent } from '@/hooks/issues/useIssueContent';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { LoadingState } from '../ui/LoadingState';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { StoredPhoto } from '../ui/StoredPhoto';

function getPreview(item: PrintedItem) {
  if (item.type !== 'post') return { heading: item.heading, photos: [], text: item.text };
  const texts = [...KIND_FIELD_NAMES.map((name) => item[name]), item.body];
  return { heading: item.headline, photos: item.photos, text: texts.filter(Boolean).join('\n\n') };
}

/** The reported item as a clipping from its issue. */
export function ReportedItemPreview({ report }: { report: ReportedItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useIssueContent(report.circleId, report.issueId);
  if (!content.data) return <LoadingState state={content} skeleton={<Skeleton height={140} />} />;
  const item = findPrintedItem(content.data, { type: report.targetType, id: report.targetId });
  if (!item) return <Banner message={t('circleSettings.reports.itemRemoved')} />;
  const { heading, photos, text } = getPreview(item);

  return (
    <Column gap="sm" style={styles.clipping}>
      {heading !== '' && (
        <AppText variant="subheading" color="onPage">
          {heading}
        </AppText>
      )}
      {photos.map(({ key, width, height }) => (
        <StoredPhoto
          key={key}
          circleId={report.circleId}
          photoKey={key}
          size={1040}
          style={{ aspectRatio: width / height }}
        />
      ))}
      <AppText variant="prose" color="onPage">
        {text}
      </AppText>
      <AppText variant="quote" color="muted">
        {t('circleSettings.reports.byline', { name: item.authorName })}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clipping: {
    padding: SPACING.lg,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
