import type { Circle } from '@inkfold/core/documents/circle';
import { canReadPersonalIssue } from '@inkfold/core/editions/personalIssueAccess';
import { getErrorCode } from '@inkfold/core/errors';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MyPaperReader } from '@/components/reader/MyPaperReader';
import { ReaderLoadingScreen } from '@/components/reader/ReaderLoadingScreen';
import { ReaderNotice } from '@/components/reader/ReaderNotice';
import { AppBar } from '@/components/ui/AppBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { useUser } from '@/hooks/account/useUser';
import { useCircles } from '@/hooks/circles/useCircles';
import { useToastAction } from '@/hooks/data/useAction';
import { useMyPaper } from '@/hooks/issues/useMyPaper';

function MessageScreen({ reason, children }: { reason: 'empty' | 'plan'; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen header={<AppBar title={t('circles.myPaper')} />}>
      <EmptyState
        icon="newspaper-variant-multiple-outline"
        title={t(`reader.myPaper.${reason}Title`)}
        message={t(`reader.myPaper.${reason}Message`)}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

function MissingIssuesNotice({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const { appStore } = useServices();
  const openListing = useToastAction(() => appStore.openListing());
  if (getErrorCode(error) === 'updateRequired') {
    return (
      <ReaderNotice
        icon="cellphone-arrow-down"
        message={t('reader.myPaper.updateRequired')}
        onPress={() => void openListing.run()}
      />
    );
  }
  return (
    <ReaderNotice
      icon="cloud-off-outline"
      message={t('reader.myPaper.incomplete')}
      onPress={onRetry}
    />
  );
}

function MyPaper({ circles }: { circles: Circle[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, sources, hasIssues, error, retry } = useMyPaper(circles);
  if (!hasIssues) {
    return (
      <MessageScreen reason="empty">
        <Button
          label={t('auth.sample')}
          variant="outline"
          onPress={() => navigation.navigate('SampleIssue')}
        />
      </MessageScreen>
    );
  }
  if (!content) return <ReaderLoadingScreen state={{ error, retry }} />;
  const notice = error ? <MissingIssuesNotice error={error} onRetry={retry} /> : null;
  return <MyPaperReader content={content} sources={sources} notice={notice} />;
}

export function MyPaperScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const ownCircles = useCircles();
  if (!user.data) return <ReaderLoadingScreen state={user} />;
  if (!ownCircles.data) return <ReaderLoadingScreen state={ownCircles} />;

  const circles = ownCircles.data.map(({ circle }) => circle);
  if (canReadPersonalIssue(user.data, circles)) return <MyPaper circles={circles} />;
  const circleId = circles.find((circle) => !circle.isSpecialEdition)?.id;
  return (
    <MessageScreen reason="plan">
      {circleId && (
        <Button
          label={t('reader.myPaper.seePlans')}
          onPress={() => navigation.navigate('Plans', { circleId })}
        />
      )}
    </MessageScreen>
  );
}
