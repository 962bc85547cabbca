import type { Language } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';

/** Returns the language in which the app is shown. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'de' ? 'de' : 'en';
}
