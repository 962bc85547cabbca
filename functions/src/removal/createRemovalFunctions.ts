import type { FunctionServices } from '../services/FunctionServices';

export function createRemovalFunctions(_services: FunctionServices) {
  return {};
}
