import type { Circle } from '@inkfold/core/documents/circle';
import { listPostKinds, POST_KINDS, type PostKind } from '@inkfold/core/posts/postKinds';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftField } from '@/hooks/drafts/useDrafts';

import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

/** Shows the draft's kind, and opens a sheet of all kinds, which no row of chips can hold. */
export function KindSelector({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedKind, setKind] = useDraftField(draftId, 'kind');
  const [isOpen, setIsOpen] = useState(false);
  const getRowProps = (kind: PostKind) => ({
    title: t(`composer.kinds.${kind}`),
    subtitle: t(`composer.kindHints.${kind}`),
    icon: POST_KINDS[kind].icon,
  });

  function selectKind(kind: PostKind) {
    setIsOpen(false);
    setKind(kind);
  }

  function openCartoon() {
    setIsOpen(false);
    navigation.navigate('Cartoon', { circleId: circle.id });
  }

  const { title, icon } = getRowProps(selectedKind);
  return (
    <>
      <Chip
        label={title}
        spokenLabel={`${t('composer.kind')}: ${title}`}
        icon={icon}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('composer.kind')}>
        <View>
          <View role="radiogroup">
            {listPostKinds(circle).map((kind) => (
              <ListRow
                key={kind}
                {...getRowProps(kind)}
                isSelected={kind === selectedKind}
                onPress={() => selectKind(kind)}
              />
            ))}
          </View>
          {!circle.isSpecialEdition && (
            <ListRow {...getRowProps('cartoon')} onPress={openCartoon} />
          )}
        </View>
      </Sheet>
    </>
  );
}
