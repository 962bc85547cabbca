import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { createFormatter, type Formatter } from '@/locales/createFormatter';

import { useLanguage } from './useLanguage';

/** Shared by all components, so that each row of a list does not construct its own formats. */
const sharedFormats = new Map<string, Intl.DateTimeFormat>();

export function useFormatter(): Formatter {
  const { getDeviceLocale } = useServices();
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => createFormatter(t, { ...getDeviceLocale(), language }, sharedFormats),
    [t, language, getDeviceLocale],
  );
}
