import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar } from '@/components/ui/AppBar';
import { AppText } from '@/components/ui/AppText';
import { GroupedListItem } from '@/components/ui/GroupedListItem';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, useContentStyle } from '@/components/ui/Screen';
import { RowGroup, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import licenses from '@/constants/generated/licenses.json';
import { SPACING } from '@/constants/layout';
import { useSheetItem } from '@/hooks/ui/useSheetItem';

import { getLicenseText } from './getLicenseText';

type LicensedPackage = (typeof licenses.packages)[number];

const CREDIT_KEYS = ['holidays', 'emoji', 'icons', 'places', 'hyphenation'] as const;
const FONTS = licenses.packages.filter(({ isFont }) => isFont);
const LIBRARIES = licenses.packages.filter(({ isFont }) => !isFont);

function PackageRow({
  item,
  onPress,
}: {
  item: LicensedPackage;
  onPress(item: LicensedPackage): void;
}) {
  return <ListRow title={item.name} subtitle={item.license} onPress={() => onPress(item)} />;
}

export function LicensesScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const sheet = useSheetItem<LicensedPackage>();

  return (
    <Screen header={<AppBar title={t('settings.licenses.title')} />} isScrollDisabled>
      <FlashList
        data={LIBRARIES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <AppText variant="quote">{t('settings.licenses.intro')}</AppText>
            <Section title={t('settings.licenses.credits')}>
              <RowGroup>
                {CREDIT_KEYS.map((key) => (
                  <ListRow
                    key={key}
                    title={t(`settings.licenses.${key}.title`)}
                    subtitle={t(`settings.licenses.${key}.text`)}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title={t('settings.licenses.fonts')}>
              <RowGroup>
                {FONTS.map((font) => (
                  <PackageRow key={font.name} item={font} onPress={sheet.open} />
                ))}
              </RowGroup>
            </Section>
            <AppText variant="overline" color="muted" role="heading">
              {t('settings.licenses.libraries')}
            </AppText>
          </Column>
        }
        renderItem={({ item, index }) => (
          <GroupedListItem index={index} itemCount={LIBRARIES.length}>
            <PackageRow item={item} onPress={sheet.open} />
          </GroupedListItem>
        )}
      />
      {sheet.item && (
        <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={sheet.item.name}>
          {sheet.item.copyright !== '' && <AppText variant="label">{sheet.item.copyright}</AppText>}
          <AppText variant="small">{getLicenseText(sheet.item.textIndex)}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
