import { LEGAL_TEXTS } from '@inkfold/core/legal/legalTexts';

import { LegalScreen } from '@/components/settings/LegalScreen';
import { useLanguage } from '@/hooks/ui/useLanguage';

const TOPIC_ICONS = {
  visibility: 'eye-outline',
  storage: 'database-lock-outline',
  emailReaders: 'email-outline',
  browserGuests: 'gift-outline',
  services: 'earth',
  phone: 'cellphone',
  retention: 'timer-sand',
  deletion: 'trash-can-outline',
  legalBasis: 'file-document-outline',
  rights: 'scale-balance',
} as const;

export function PrivacyScreen() {
  const { privacy } = LEGAL_TEXTS[useLanguage()];
  return <LegalScreen document={privacy} icon="shield-lock-outline" topicIcons={TOPIC_ICONS} />;
}
