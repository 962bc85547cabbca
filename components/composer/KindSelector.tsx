import type { Circle } from '@inkfold/core/documents/circle';
import { listPostKinds, POST_KINDS } from '@inkfold/core/posts/postKinds';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDraftField } from '@/hooks/drafts/useDrafts';

import { Chip } from '../ui/Chip';

export function KindSelector({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedKind, setKind] = useDraftField(draftId, 'kind');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('composer.kind')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {listPostKinds(circle).map((kind) => (
        <Chip
          key={kind}
          label={t(`composer.kinds.${kind}`)}
          icon={POST_KINDS[kind].icon}
          isSelected={kind === selectedKind}
          onPress={() => setKind(kind)}
        />
      ))}
      {!circle.isSpecialEdition && (
        <Chip
          label={t('composer.kinds.cartoon')}
          icon={POST_KINDS.cartoon.icon}
          onPress={() => navigation.navigate('Cartoon', { circleId: circle.id })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
