import type { FunctionServices } from '../services/FunctionServices';

export function createBillingFunctions(_services: FunctionServices) {
  return {};
}
