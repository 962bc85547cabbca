import { AppError } from '@inkfold/core/errors';

import { findUserByEmail } from '../auth/emailIndex';
import type { FunctionServices } from '../services/FunctionServices';

/** A purchase in Apple's sandbox costs nothing, and anyone with a TestFlight build can make one. */
export async function assertTesterAllowed(services: FunctionServices, userId: string) {
  const testers = await Promise.all(
    services.listSandboxTesterEmails().map((email) => findUserByEmail(services, email)),
  );
  if (!testers.some((tester) => tester?.id === userId)) {
    throw new AppError('testPurchaseRefused', `userId ${userId} is not in SANDBOX_TESTER_EMAILS`);
  }
}
