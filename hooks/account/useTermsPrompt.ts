import { hasAcceptedTerms } from '@inkfold/core/documents/user';
import { TERMS_VERSION } from '@inkfold/core/legal/legalTexts';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useUser } from './useUser';

/**
 * Asks a user who has not accepted the current terms, once for each start of the app. It waits for
 * the calling screen's focus, so that it interrupts no writing, and for the server's copy of the user.
 */
export function useTermsPrompt(): void {
  const navigation = useNavigation();
  const { data: user, isConfirmed } = useUser();
  const isDue = Boolean(isConfirmed && user && !hasAcceptedTerms(user, TERMS_VERSION));
  const hasAsked = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!isDue || hasAsked.current) return;
      hasAsked.current = true;
      navigation.navigate('AcceptTerms');
    }, [isDue, navigation]),
  );
}
