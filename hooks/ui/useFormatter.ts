import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createFormatter, type Formatter } from '@/locales/createFormatter';

import { useLanguage } from './useLanguage';

export function useFormatter(): Formatter {
  const { getDeviceLocale } = useServices();
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => createFormatter(t, { ...getDeviceLocale(), language }),
    [t, language, getDeviceLocale],
  );
}
