import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { Receipt } from '@inkfold/core/contracts/billing';
import type { PurchaseStatus } from '@inkfold/core/documents/purchase';
import { AppError } from '@inkfold/core/errors';
import { findProduct, isSubscription } from '@inkfold/core/plans/products';

import type {
  StorePurchase,
  StorePurchaseKey,
  StorePurchaseReference,
} from '../services/ReceiptVerifier';
import { requireProduct } from './requireProduct';

export interface AppleSettings {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The text of the In-App Purchase key's .p8 file. */
  privateKey: string;
  /** Apple's root certificates, as base64 DER. */
  rootCertificates: string[];
}

interface EnvironmentClients {
  verifier: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

const STATUSES: Record<number, PurchaseStatus> = {
  [Status.ACTIVE]: 'active',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'expired',
  [Status.BILLING_GRACE_PERIOD]: 'gracePeriod',
  [Status.REVOKED]: 'refunded',
};

// A sandbox notification has no `appAppleId`, so the production verifier reports the wrong app.
const OTHER_ENVIRONMENT_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

/** Apple answers these with HTTP 404, as it does for a purchase that it does not know. */
const RETRYABLE_ERRORS = [
  APIError.ACCOUNT_NOT_FOUND_RETRYABLE,
  APIError.APP_NOT_FOUND_RETRYABLE,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE,
];

function createClients(settings: AppleSettings, environment: Environment): EnvironmentClients {
  const { bundleId, appAppleId, issuerId, keyId, privateKey } = settings;
  const roots = settings.rootCertificates.map((certificate) => Buffer.from(certificate, 'base64'));
  // OCSP adds nothing here: signed data only names a purchase, whose state comes from Apple's API.
  const enableOnlineChecks = false;
  return {
    verifier: new SignedDataVerifier(roots, enableOnlineChecks, environment, bundleId, appAppleId),
    api: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
  };
}

function throwAppError(error: unknown): never {
  if (error instanceof AppError) throw error;
  if (error instanceof VerificationException) {
    const status = VerificationStatus[error.status];
    throw new AppError('receiptInvalid', `Signed data failed verification with status ${status}`);
  }
  if (error instanceof APIException) {
    const { httpStatusCode, apiError } = error;
    const isRetryable = RETRYABLE_ERRORS.some((code) => code === apiError);
    throw new AppError(
      [400, 404].includes(httpStatusCode) && !isRetryable ? 'receiptInvalid' : 'storeUnavailable',
      `The App Store Server API returned HTTP ${httpStatusCode}, errorCode ${apiError}`,
    );
  }
  throw new AppError('storeUnavailable', `The App Store Server API request failed: ${error}`);
}

function getPurchaseKey(transaction: JWSTransactionDecodedPayload): StorePurchaseKey {
  if (!transaction.originalTransactionId) {
    throw new AppError('receiptInvalid', 'The transaction has no originalTransactionId');
  }
  return {
    store: 'apple',
    storeTransactionId: transaction.originalTransactionId,
    isSandbox: transaction.environment === Environment.SANDBOX,
  };
}

function toStorePurchase(
  transaction: JWSTransactionDecodedPayload,
  state: Pick<StorePurchase, 'status' | 'expiresAt' | 'willRenew' | 'renewalProduct'>,
): StorePurchase {
  return {
    ...getPurchaseKey(transaction),
    ...state,
    status: transaction.revocationDate === undefined ? state.status : 'refunded',
    product: requireProduct(transaction.productId),
    accountId: transaction.appAccountToken?.toLowerCase() || null,
    replacedTransactionId: null,
    needsAcknowledgement: false,
  };
}

async function getSubscription(
  { api, verifier }: EnvironmentClients,
  originalTransactionId: string,
): Promise<StorePurchase> {
  const { data = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const item = data
    .flatMap((group) => group.lastTransactions ?? [])
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!item?.status || !item.signedTransactionInfo || !item.signedRenewalInfo) {
    throw new AppError('receiptInvalid', 'The response has no status for originalTransactionId');
  }
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  const status = STATUSES[item.status] ?? 'expired';
  const expiresAt =
    status === 'gracePeriod' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return toStorePurchase(transaction, {
    status,
    expiresAt: expiresAt ?? null,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    renewalProduct: findProduct(renewal.autoRenewProductId ?? ''),
  });
}

async function getConsumable(
  { api, verifier }: EnvironmentClients,
  transactionId: string,
): Promise<StorePurchase> {
  const { signedTransactionInfo = '' } = await api.getTransactionInfo(transactionId);
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  return toStorePurchase(transaction, { status: 'active', expiresAt: null, willRenew: false });
}

/** Accepts Apple's production and sandbox environments, never Xcode's, which has no signatures. */
export class AppleStoreClient {
  private readonly production: EnvironmentClients;
  private readonly sandbox: EnvironmentClients;

  constructor(settings: AppleSettings) {
    this.production = createClients(settings, Environment.PRODUCTION);
    this.sandbox = createClients(settings, Environment.SANDBOX);
  }

  /** A signed transaction stays valid after a refund or an expiry, so the API supplies the state. */
  async verifyReceipt({ token }: Receipt): Promise<StorePurchase> {
    const transaction = await this.decodeTransaction(token);
    const product = requireProduct(transaction.productId);
    return this.getPurchase({ ...getPurchaseKey(transaction), product });
  }

  getPurchase(reference: StorePurchaseReference): Promise<StorePurchase> {
    const clients = reference.isSandbox ? this.sandbox : this.production;
    const getState = isSubscription(reference.product) ? getSubscription : getConsumable;
    return getState(clients, reference.storeTransactionId).catch(throwAppError);
  }

  async verifyNotification(signedPayload: string): Promise<StorePurchaseKey | null> {
    const { data } = await this.decodeSignedData((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!data?.signedTransactionInfo) return null;
    return getPurchaseKey(await this.decodeTransaction(data.signedTransactionInfo));
  }

  private decodeTransaction(token: string): Promise<JWSTransactionDecodedPayload> {
    return this.decodeSignedData((verifier) => verifier.verifyAndDecodeTransaction(token));
  }

  private async decodeSignedData<Payload>(
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    try {
      return await decode(this.production.verifier);
    } catch (error) {
      const mayBeSandbox =
        error instanceof VerificationException && OTHER_ENVIRONMENT_STATUSES.includes(error.status);
      if (!mayBeSandbox) throwAppError(error);
      return decode(this.sandbox.verifier).catch(throwAppError);
    }
  }
}
