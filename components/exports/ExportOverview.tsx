import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDataExport } from '@/hooks/exports/useDataExport';

import { AppBar } from '../ui/AppBar';
import { AppText } from '../ui/AppText';
import { OfflineBanner } from '../ui/Banner';
import { Hint } from '../ui/Hint';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { RowGroup, Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { ExportActions } from './ExportActions';
import { ExportFileCard } from './ExportFileCard';

interface ExportOverviewProps {
  /** Null for the user's own data. */
  circleId: string | null;
  picture: ReactNode;
  heading: string;
  /** Shown below `heading` until the file is ready. */
  message: string;
  /** What the export has. */
  contents: ListRowProps[];
  /** A banner that says what it lacks. */
  notice: ReactNode;
}

/** The screen of one export, in each of its states. */
export function ExportOverview({
  circleId,
  picture,
  heading,
  message,
  contents,
  notice,
}: ExportOverviewProps) {
  const { t } = useTranslation();
  const { state, request, download, shareLink } = useDataExport(circleId);
  const { data: dataExport } = state;
  const scope = circleId === null ? 'account' : 'paper';
  const header = <AppBar title={t(`dataExport.${scope}.shortTitle`)} />;
  if (dataExport === undefined) {
    return (
      <Screen header={header}>
        <LoadingState state={state} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<ExportActions dataExport={dataExport} request={request} download={download} />}
    >
      <OfflineBanner />
      <Column gap="xl" style={styles.hero}>
        {picture}
        <Column gap="xs">
          <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4} isCentered>
            {dataExport?.file ? t('dataExport.ready') : heading}
          </AppText>
          <AppText color="muted" aria-live="polite" isCentered>
            {dataExport?.file ? t('dataExport.readyMessage') : message}
          </AppText>
        </Column>
      </Column>
      {dataExport?.file && (
        <ExportFileCard
          file={dataExport.file}
          expiresAt={dataExport.expiresAt}
          request={request}
          shareLink={shareLink}
        />
      )}
      {notice}
      <Section title={t('dataExport.contents')}>
        <RowGroup>
          {contents.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
      </Section>
      <Hint icon="clock-outline" text={t(`dataExport.${scope}.retention`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingTop: SPACING.sm } });
