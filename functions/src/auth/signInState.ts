import type { FunctionServices } from '../services/FunctionServices';
import { getKeyedHash } from '../shared/getKeyedHash';

export function getEmailHash(services: FunctionServices, email: string): string {
  return getKeyedHash(services, 'email', email);
}

export function getCodeHash(services: FunctionServices, email: string, code: string): string {
  return getKeyedHash(services, 'signInCode', `${code}:${email}`);
}

export function getSignInStateReference(services: FunctionServices, email: string) {
  return services.db.signInCodes.doc(getEmailHash(services, email));
}
