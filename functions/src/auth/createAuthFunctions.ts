import {
  acceptTermsContract,
  confirmEmailChangeContract,
  findDeletedAccountsContract,
  requestEmailChangeContract,
  requestSignInCodeContract,
  updateDisplayNameContract,
  verifySignInCodeContract,
} from '@inkfold/core/contracts/auth';
import { registerDeviceContract, unregisterDeviceContract } from '@inkfold/core/contracts/devices';

import type { FunctionServices } from '../services/FunctionServices';
import { requireUser } from '../shared/access';
import { createCallable, createCommand, createPublicCallable } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { getClientNetwork } from '../shared/getClientNetwork';
import { resendPush, resendPushTask } from '../shared/notifyUsers';
import { confirmEmailChange, requestEmailChange } from './changeEmail';
import { findDeletedAccounts } from './findDeletedAccounts';
import { recordAcceptedTerms } from './recordAcceptedTerms';
import { requestSignInCode, verifySignInCode } from './signIn';
import { updateDisplayName } from './updateDisplayName';

export function createAuthFunctions(services: FunctionServices) {
  return {
    requestSignInCode: createPublicCallable(requestSignInCodeContract, (call) =>
      requestSignInCode(services, call),
    ),
    verifySignInCode: createPublicCallable(verifySignInCodeContract, (call) =>
      verifySignInCode(services, call),
    ),
    requestEmailChange: createCallable(requestEmailChangeContract, (call, rawRequest) =>
      requestEmailChange(services, call, getClientNetwork(rawRequest)),
    ),
    confirmEmailChange: createCallable(confirmEmailChangeContract, (call, rawRequest) =>
      confirmEmailChange(services, call, getClientNetwork(rawRequest)),
    ),
    acceptTerms: createCommand(acceptTermsContract, async ({ userId, request }) =>
      recordAcceptedTerms(services, await requireUser(services.db, userId), request.termsVersion),
    ),
    updateDisplayName: createCommand(updateDisplayNameContract, (call) =>
      updateDisplayName(services, call),
    ),
    findDeletedAccounts: createCallable(findDeletedAccountsContract, (call) =>
      findDeletedAccounts(services, call),
    ),
    registerDevice: createCommand(registerDeviceContract, async ({ userId, request }) => {
      await requireUser(services.db, userId);
      await services.pushService.registerDevice(userId, request.token);
    }),
    unregisterDevice: createCommand(unregisterDeviceContract, ({ userId, request }) =>
      services.pushService.unregisterDevice(userId, request.token),
    ),
    resendPush: createTaskFunction(resendPushTask, (payload) => resendPush(services, payload), {
      // The attempts span about an hour.
      retryConfig: { maxAttempts: 8, minBackoffSeconds: 30 },
      rateLimits: { maxConcurrentDispatches: 80 },
      timeoutSeconds: 60,
    }),
  };
}
