import type { FunctionServices } from '../services/FunctionServices';

export function createAuthFunctions(_services: FunctionServices) {
  return {};
}
