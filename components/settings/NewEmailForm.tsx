import { emailSchema } from '@inkfold/core/contracts/auth';
import type { AppError } from '@inkfold/core/errors';
import { useTranslation } from 'react-i18next';

import { useOwnEmail } from '@/hooks/account/useEmail';
import { useAction } from '@/hooks/data/useAction';
import { useTextField } from '@/hooks/ui/useTextField';

import { AppBar } from '../ui/AppBar';
import { AppText } from '../ui/AppText';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { RowGroup } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { OtherAccountDeletion } from './OtherAccountDeletion';

/** The address from which the user has returned to the form. */
export interface EmailAttempt {
  email: string;
  /** Set if another account has the address. */
  takenError?: AppError;
}

interface NewEmailFormProps {
  previousAttempt: EmailAttempt;
  requestCode(email: string): Promise<unknown>;
}

export function NewEmailForm({ previousAttempt, requestCode }: NewEmailFormProps) {
  const { t } = useTranslation();
  const ownEmail = useOwnEmail();
  const field = useTextField(emailSchema, previousAttempt.email, t('auth.emailInvalid'));
  const takenError = field.text === previousAttempt.email ? previousAttempt.takenError : undefined;
  const deletionUrl = takenError?.params.deletionUrl;
  const request = useAction(async () => {
    const email = field.validate();
    if (email) await requestCode(email);
  });

  const footer = (
    <>
      <ErrorBanner error={request.error} />
      <Button
        label={t('auth.sendCode')}
        variant="accent"
        isLoading={request.isPending}
        onPress={request.run}
      />
    </>
  );
  return (
    <Screen header={<AppBar title={t('settings.email.title')} />} footer={footer}>
      <RowGroup>
        <ListRow
          icon="email-outline"
          title={ownEmail ?? t('settings.email.unknown')}
          subtitle={t(ownEmail ? 'settings.email.currentHint' : 'settings.email.unknownHint')}
        />
      </RowGroup>
      <TextField
        {...field.inputProps}
        error={takenError ? t('errors.emailTaken') : field.inputProps.error}
        label={t('settings.email.label')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => request.run()}
      />
      {deletionUrl && <OtherAccountDeletion deletionUrl={deletionUrl} />}
      <AppText color="muted">{t('settings.email.explanation')}</AppText>
      <Hint icon="newspaper-variant-outline" text={t('settings.email.copiesHint')} />
    </Screen>
  );
}
