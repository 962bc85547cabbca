import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/locales/createFormatter';
import { getDeviceLocale } from '@/services/device/getDeviceLocale';

import { useLanguage } from './useLanguage';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatter(t, { ...getDeviceLocale(), language }), [t, language]);
}
