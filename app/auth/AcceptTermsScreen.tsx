import { acceptTermsContract } from '@inkfold/core/contracts/auth';
import { TERMS_VERSION } from '@inkfold/core/legal/legalTexts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TermsOfUse } from '@/components/settings/TermsOfUse';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';

export function AcceptTermsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useServices();
  const accepting = useAction(async () => {
    await backend.call(acceptTermsContract, { termsVersion: TERMS_VERSION });
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = (
    <>
      <ErrorBanner error={accepting.error} />
      <AppText variant="small" color="muted" isCentered>
        {t('auth.newTerms.message')}
      </AppText>
      <Button
        label={t('auth.newTerms.accept')}
        isLoading={accepting.isPending}
        onPress={accepting.run}
      />
    </>
  );
  return <TermsOfUse footer={footer} />;
}
