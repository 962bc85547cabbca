import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';
import { getEmailHash } from './emailIndex';

/** What a code proves. It is valid for no other scope. */
export type CodeScope =
  | { purpose: 'signIn' | 'accountDeletion'; email: string }
  | { purpose: 'emailChange'; email: string; userId: string };

export function getCodeHash(services: FunctionServices, scope: CodeScope, code: string): string {
  const subject = 'userId' in scope ? `${scope.email}:${scope.userId}` : scope.email;
  return getKeyedHash(services, `${scope.purpose}Code`, `${code}:${subject}`);
}

/** Each purpose has its own document, so that a request for one replaces no code of another. */
export function getCodeStateReference(services: FunctionServices, { purpose, email }: CodeScope) {
  const emailHash = getEmailHash(services, email);
  return services.db.signInCodes.doc(purpose === 'signIn' ? emailHash : `${emailHash}_${purpose}`);
}
