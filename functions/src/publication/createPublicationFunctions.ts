import type { FunctionServices } from '../services/FunctionServices';

export function createPublicationFunctions(_services: FunctionServices) {
  return {};
}
