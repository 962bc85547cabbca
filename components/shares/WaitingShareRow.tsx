import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareSummary } from '@/hooks/shares/useShareSummary';
import type { SharedContent } from '@/state/shares/ShareInbox';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';
import { SharedThumbnail } from './SharedThumbnail';

/** Leads back to a share for which no paper has been chosen. */
export function WaitingShareRow({ content }: { content: SharedContent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getSummary = useShareSummary();
  const [photoId] = content.photoIds;
  return (
    <RowGroup>
      <ListRow
        title={t('share.waiting')}
        subtitle={getSummary(content)}
        icon={photoId ? undefined : 'text-box-outline'}
        leading={photoId && <SharedThumbnail photoId={photoId} style={styles.thumbnail} />}
        onPress={() => navigation.navigate('Share')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 48, height: 48 } });
