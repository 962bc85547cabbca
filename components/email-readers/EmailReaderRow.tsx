import type { EmailReader } from '@inkfold/core/contracts/emailReaders';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { getStatusLabel, ReaderStatusPill } from './ReaderStatusPill';

function getOriginLabel(t: TFunction, { memberId, addedByName }: EmailReader): string {
  if (memberId !== null) return t('emailReaders.ownCopy');
  if (addedByName === null) return t('emailReaders.addedByFormerMember');
  return t('emailReaders.addedBy', { name: addedByName });
}

/** It is pressable only for a viewer who gets the address, because only they can change the reader. */
export function EmailReaderRow({ reader, onPress }: { reader: EmailReader; onPress(): void }) {
  const { t } = useTranslation();
  const { id, name, email, memberId } = reader;
  const details = [email, getOriginLabel(t, reader)].filter((detail) => detail !== null);
  const label = [name, ...details, getStatusLabel(t, reader)].join(', ');
  const content = (
    <>
      <Avatar userId={memberId ?? id} name={name} />
      <Column gap="xs" style={styles.texts}>
        <View>
          <AppText variant="strong">{name}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="small" color="muted">
              {detail}
            </AppText>
          ))}
        </View>
        <ReaderStatusPill reader={reader} />
      </Column>
    </>
  );
  if (email === null) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} role="button" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
