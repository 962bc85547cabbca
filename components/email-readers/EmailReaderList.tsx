import type { EmailReader } from '@inkfold/core/contracts/emailReaders';
import type { Circle } from '@inkfold/core/documents/circle';
import { getEmailReaderLimit } from '@inkfold/core/plans/entitlements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSheetItem } from '@/hooks/ui/useSheetItem';

import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Hint } from '../ui/Hint';
import { RowGroup, Section } from '../ui/Section';
import { EmailReaderRow } from './EmailReaderRow';
import { EmailReaderSheet } from './EmailReaderSheet';

interface EmailReaderListProps {
  circle: Circle;
  readers: EmailReader[];
}

function LimitBanner({ circle, readers }: EmailReaderListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limit = getEmailReaderLimit(circle);
  if (readers.length < limit) return null;
  const isOverLimit = readers.length > limit;
  const plansAction = {
    label: t('emailReaders.seePlans'),
    onPress: () => navigation.navigate('Plans', { circleId: circle.id }),
  };
  return (
    <Banner
      tone={isOverLimit ? 'warning' : 'neutral'}
      message={t(isOverLimit ? 'emailReaders.overLimit' : 'emailReaders.full', { limit })}
      action={circle.planTier === 'club' ? undefined : plansAction}
    />
  );
}

export function EmailReaderList({ circle, readers }: EmailReaderListProps) {
  const { t } = useTranslation();
  const sheet = useSheetItem<EmailReader>();
  const currentReader = readers.find(({ id }) => id === sheet.item?.id);
  const counts = { readerCount: readers.length, limit: getEmailReaderLimit(circle) };
  return (
    <>
      <LimitBanner circle={circle} readers={readers} />
      {readers.length === 0 ? (
        <EmptyState
          icon="email-outline"
          title={t('emailReaders.emptyTitle')}
          message={t('emailReaders.emptyMessage')}
        />
      ) : (
        <Section title={t('emailReaders.count', counts)}>
          <RowGroup>
            {readers.map((reader) => (
              <EmailReaderRow key={reader.id} reader={reader} onPress={() => sheet.open(reader)} />
            ))}
          </RowGroup>
          <Hint icon="eye-outline" text={t('emailReaders.visibility')} />
        </Section>
      )}
      {sheet.item && (
        <EmailReaderSheet
          circleId={circle.id}
          reader={currentReader ?? sheet.item}
          isOpen={sheet.isOpen && currentReader !== undefined}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
