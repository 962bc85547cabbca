import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { TabHeader } from '../ui/TabHeader';
import { TextField } from '../ui/TextField';

interface SearchHeaderProps {
  text: string;
  onChangeText(text: string): void;
}

export function SearchHeader({ text, onChangeText }: SearchHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearButton = text !== '' && (
    <IconButton
      icon="close-circle"
      color="muted"
      label={t('search.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TabHeader
      title={
        <Row gap="xs" style={styles.row}>
          <IconButton
            icon="chevron-left"
            color="onHeader"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.field}>
            <TextField
              label={t('common.search')}
              isLabelHidden
              icon="magnify"
              placeholder={t('search.placeholder')}
              value={text}
              onChangeText={onChangeText}
              trailing={clearButton}
              autoFocus
              autoCorrect={false}
              autoCapitalize="none"
              returnKeyType="search"
            />
          </View>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', marginLeft: -SPACING.md },
  field: { flex: 1 },
});
