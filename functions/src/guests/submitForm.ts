import { AppError, getErrorCode } from '@inkfold/core/errors';
import { HOUR_MS } from '@inkfold/core/time/durations';
import { logger } from 'firebase-functions/logger';

import { notifyJoinRefused } from '../circles/notifyJoinRefused';
import { requireDocument } from '../database/documents';
import type { PageRequest, PageResponse } from '../links/PageRoute';
import type { FunctionServices } from '../services/FunctionServices';
import { getClientNetwork } from '../shared/getClientNetwork';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimits';
import { getFormError, parseContributionForm, type ContributionForm } from './contributionForm';
import { GUEST_PAGE_TEXTS, type GuestError } from './guestPageTexts';
import { ERROR_FIELD_NAMES, getPrivatePath } from './renderForm';
import { renderRefusedForm } from './renderGuestPage';
import { isFormSaved, saveContribution, type ContributionTarget } from './saveContribution';

/** Lets each of 100 guests send twice in the hour after the link is shared. */
export const CODE_RATE_LIMIT: RateLimit = { name: 'guestFormCode', limit: 200, windowMs: HOUR_MS };
const EDIT_RATE_LIMIT: RateLimit = { name: 'guestFormEdit', limit: 30, windowMs: HOUR_MS };
/** A whole office or party may share one address. */
export const NETWORK_RATE_LIMIT: RateLimit = {
  name: 'guestFormNetwork',
  limit: 300,
  windowMs: HOUR_MS,
};

const ERROR_STATUSES: Partial<Record<GuestError, number>> = { rateLimited: 429, unconfirmed: 500 };
const DEFAULT_ERROR_STATUS = 422;
/** These can refuse the retry of a request that was saved, but whose response was lost. */
const LATE_RETRY_ERRORS: GuestError[] = ['issueClosed', 'inviteExpired'];

/** Throws an `AppError` if the request's link admits no contribution. */
type ResolveTarget = (form: ContributionForm) => Promise<ContributionTarget>;

function isGuestError(code: string): code is GuestError {
  return code in GUEST_PAGE_TEXTS.en.errors;
}

async function saveWithinLimits(
  services: FunctionServices,
  { rawRequest }: PageRequest,
  target: ContributionTarget,
  form: ContributionForm,
): Promise<void> {
  await consumeRateLimit(services, NETWORK_RATE_LIMIT, getClientNetwork(rawRequest));
  const linkLimit = target.code === null ? EDIT_RATE_LIMIT : CODE_RATE_LIMIT;
  await consumeRateLimit(services, linkLimit, target.code ?? target.guestId);
  try {
    await saveContribution(services, target, form);
  } catch (error) {
    if (getErrorCode(error) === 'circleFull') {
      const circle = await requireDocument(services.db.circles.doc(target.circleId));
      await notifyJoinRefused(services, circle);
    }
    throw error;
  }
}

/** Returns why the form was not saved, or null if it was. */
async function attemptSave(
  services: FunctionServices,
  request: PageRequest,
  form: ContributionForm,
  resolveTarget: ResolveTarget,
): Promise<GuestError | null> {
  try {
    await saveWithinLimits(services, request, await resolveTarget(form), form);
    return null;
  } catch (error) {
    if (error instanceof AppError && isGuestError(error.code)) {
      const isSaved = LATE_RETRY_ERRORS.includes(error.code) && (await isFormSaved(services, form));
      return isSaved ? null : error.code;
    }
    logger.error('Saving a browser guest’s contribution failed', error);
    return 'unconfirmed';
  }
}

/** Answers the page's script with JSON, and a browser without scripts with a redirect or the form. */
export async function submitForm(
  services: FunctionServices,
  request: PageRequest,
  resolveTarget: ResolveTarget,
): Promise<PageResponse> {
  const { rawRequest, language } = request;
  const { errors } = GUEST_PAGE_TEXTS[language];
  const form = await parseContributionForm(rawRequest);
  if (!form) return { kind: 'json', status: 400, body: { message: errors.unconfirmed } };

  const error = getFormError(form) ?? (await attemptSave(services, request, form, resolveTarget));
  const expectsJson = rawRequest.accepts(['html', 'json']) === 'json';
  if (error === null) {
    const privatePath = getPrivatePath(form.token);
    return expectsJson
      ? { kind: 'json', body: { privatePath } }
      : { kind: 'redirect', url: privatePath };
  }
  const status = ERROR_STATUSES[error] ?? DEFAULT_ERROR_STATUS;
  const body = { error, fieldName: ERROR_FIELD_NAMES[error], message: errors[error] };
  return expectsJson
    ? { kind: 'json', status, body }
    : { kind: 'page', status, page: renderRefusedForm(form, error, language) };
}
