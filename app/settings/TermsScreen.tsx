import { TermsOfUse } from '@/components/settings/TermsOfUse';

export function TermsScreen() {
  return <TermsOfUse />;
}
