import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCircles } from '@/hooks/circles/useCircles';

import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { RowGroup, Section } from '../ui/Section';

/** Offers the user's own data, and each paper that they edit, before the account is deleted. */
export function AccountDeletionOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editedCircles = useCircles().data?.filter(
    ({ circle, membership }) => circle.latestIssue && isEditorRole(membership.role),
  );
  return (
    <Section title={t('dataExport.beforeDeletion')}>
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={t('dataExport.account.title')}
          subtitle={t('dataExport.account.hint')}
          onPress={() => navigation.navigate('DataExport', {})}
        />
        {editedCircles?.map(({ circle }) => (
          <ListRow
            key={circle.id}
            icon="newspaper-variant-outline"
            title={t('dataExport.paper.title')}
            subtitle={circle.name}
            onPress={() => navigation.navigate('DataExport', { circleId: circle.id })}
          />
        ))}
      </RowGroup>
      <Hint icon="alert-circle-outline" text={t('dataExport.account.deletionNote')} />
    </Section>
  );
}
