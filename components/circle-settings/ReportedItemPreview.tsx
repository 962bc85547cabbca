import type { ReportedItem } from '@inkfold/core/contracts/removal';
import { getItemPreview } from '@inkfold/core/removal/getItemPreview';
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

/** The reported item as a clipping from its issue. */
export function ReportedItemPreview({ report }: { report: ReportedItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useIssueContent(report.circleId, report.issueId);
  if (!content.data) return <LoadingState state={content} skeleton={<Skeleton height={140} />} />;
  const preview = getItemPreview(content.data, { type: report.targetType, id: report.targetId });
  if (!preview) return <Banner message={t('circleSettings.reports.itemRemoved')} />;
  const { heading, photos, text, authorName } = preview;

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
        {t('circleSettings.reports.byline', { name: authorName })}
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
