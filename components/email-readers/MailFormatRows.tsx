import type { MailFormat } from '@inkfold/core/contracts/emailReaders';
import { paperSizeSchema } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '../ui/ChoiceRow';
import { SwitchRow } from '../ui/SwitchRow';

interface MailFormatRowsProps {
  format: MailFormat;
  onChange(format: MailFormat): void;
}

export function MailFormatRows({ format, onChange }: MailFormatRowsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SwitchRow
        title={t('emailReaders.format.largePrint')}
        subtitle={t('emailReaders.format.largePrintHint')}
        icon="format-size"
        value={format.isLargePrint}
        onChange={(isLargePrint) => onChange({ ...format, isLargePrint })}
      />
      <ChoiceRow
        title={t('emailReaders.format.paperSize')}
        icon="printer-outline"
        value={format.paperSize}
        options={paperSizeSchema.options.map((value) => ({
          value,
          label: t(`emailReaders.format.paperSizes.${value}`),
        }))}
        onChange={(paperSize) => onChange({ ...format, paperSize })}
      />
    </View>
  );
}
