import type { Circle } from '@inkfold/core/documents/circle';
import { listPostKinds, POST_KINDS, type PostKind } from '@inkfold/core/posts/postKinds';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDraftField } from '@/hooks/drafts/useDrafts';
import { useIsTallWindow } from '@/hooks/ui/useIsTallWindow';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Shows the draft's kind, and opens a sheet of all kinds, which no row of chips can hold. */
export function KindSelector({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedKind, setKind] = useDraftField(draftId, 'kind');
  const [isOpen, setIsOpen] = useState(false);
  const isTallWindow = useIsTallWindow();
  const context = getIntervalContext(circle);
  const title = t(`composer.kinds.${selectedKind}`, { context });

  function selectKind(kind: PostKind) {
    setIsOpen(false);
    setKind(kind);
  }

  function openCartoon() {
    setIsOpen(false);
    navigation.navigate('Cartoon', { circleId: circle.id });
  }

  /** A short window cannot show a row for each kind without scrolling. */
  function renderOption(kind: PostKind, onPress: () => void, isSelected?: boolean) {
    const label = t(`composer.kinds.${kind}`, { context });
    const props = { icon: POST_KINDS[kind].icon, isSelected, onPress };
    return isTallWindow ? (
      <ListRow key={kind} {...props} title={label} subtitle={t(`composer.kindHints.${kind}`)} />
    ) : (
      <Chip key={kind} {...props} label={label} />
    );
  }

  return (
    <>
      <Chip
        label={title}
        spokenLabel={`${t('composer.kind')}: ${title}`}
        icon={POST_KINDS[selectedKind].icon}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('composer.kind')}>
        <View role="radiogroup" style={!isTallWindow && styles.chips}>
          {listPostKinds(circle).map((kind) =>
            renderOption(kind, () => selectKind(kind), kind === selectedKind),
          )}
          {!circle.isSpecialEdition && renderOption('cartoon', openCartoon)}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
