import type { Language } from '@inkfold/core/primitives';

/** Each language in its own name, so that it can be found from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
];
