import { LEGAL_TEXTS } from '@inkfold/core/legal/legalTexts';
import type { ReactNode } from 'react';

import { useLanguage } from '@/hooks/ui/useLanguage';

import { LegalScreen } from './LegalScreen';

const TOPIC_ICONS = {
  service: 'newspaper-variant-outline',
  content: 'fountain-pen-tip',
  conduct: 'account-cancel-outline',
  reports: 'flag-outline',
  plans: 'star-outline',
  ending: 'logout',
  liability: 'scale-balance',
} as const;

export function TermsOfUse({ footer }: { footer?: ReactNode }) {
  const { terms } = LEGAL_TEXTS[useLanguage()];
  return (
    <LegalScreen
      document={terms}
      icon="file-document-outline"
      topicIcons={TOPIC_ICONS}
      footer={footer}
    />
  );
}
