import { emailSchema, signInCodeSchema } from '@inkfold/core/contracts/auth';
import { getErrorCode } from '@inkfold/core/errors';

import { consumeCode } from '../auth/consumeCode';
import { findUserByEmail } from '../auth/emailIndex';
import { sendCode } from '../auth/sendCode';
import type { Page, PageRequest } from '../links/PageRoute';
import { deleteAccount } from '../removal/deleteAccount';
import type { FunctionServices } from '../services/FunctionServices';
import { getClientNetwork } from '../shared/getClientNetwork';
import { LEGAL_PAGE_TEXTS, type DeletionPageError } from './legalPageTexts';
import { renderAddressStep, renderCodeStep, renderResultStep } from './renderDeletionPage';

function isPageError(code: string): code is DeletionPageError {
  return code in LEGAL_PAGE_TEXTS.en.errors;
}

/** Rethrows an error for which the page has no text. */
function getPageError(error: unknown): DeletionPageError {
  const code = getErrorCode(error);
  if (!isPageError(code)) throw error;
  return code;
}

function readForm({ rawRequest }: PageRequest) {
  const fields = new URLSearchParams(rawRequest.rawBody?.toString());
  const typedEmail = fields.get('email') ?? '';
  return {
    typedEmail,
    email: emailSchema.safeParse(typedEmail).data,
    code: signInCodeSchema.safeParse(fields.get('code')).data,
    keepsEvents: fields.has('keepsEvents'),
  };
}

export async function requestDeletionCode(
  services: FunctionServices,
  request: PageRequest,
): Promise<Page> {
  const { language, rawRequest } = request;
  const { typedEmail, email } = readForm(request);
  const form = { email: email ?? typedEmail, keepsEvents: true };
  if (!email) return renderAddressStep(language, { ...form, error: 'emailInvalid' });
  try {
    const scope = { purpose: 'accountDeletion', email } as const;
    await sendCode(services, scope, language, getClientNetwork(rawRequest));
    return renderCodeStep(language, form);
  } catch (failure) {
    const error = getPageError(failure);
    const renderStep = error === 'signInResendTooSoon' ? renderCodeStep : renderAddressStep;
    return renderStep(language, { ...form, error });
  }
}

/** Only the right code reveals whether the address has an account. */
export async function deleteAccountByCode(
  services: FunctionServices,
  request: PageRequest,
): Promise<Page> {
  const { language, rawRequest } = request;
  const { typedEmail, email, code, keepsEvents } = readForm(request);
  const form = { email: email ?? typedEmail, keepsEvents };
  if (!email) return renderAddressStep(language, { ...form, error: 'emailInvalid' });
  if (!code) return renderCodeStep(language, { ...form, error: 'codeInvalid' });
  try {
    const scope = { purpose: 'accountDeletion', email } as const;
    await consumeCode(services, scope, code, getClientNetwork(rawRequest));
  } catch (failure) {
    return renderCodeStep(language, { ...form, error: getPageError(failure) });
  }

  const user = await findUserByEmail(services, email);
  if (!user) return renderResultStep(language, 'missing');
  await deleteAccount(services, { userId: user.id, request: { keepsEvents } });
  return renderResultStep(language, 'deleted');
}
