import type { FunctionServices } from '../services/FunctionServices';

export function createMediaFunctions(_services: FunctionServices) {
  return {};
}
