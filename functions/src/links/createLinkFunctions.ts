import type { FunctionServices } from '../services/FunctionServices';

export function createLinkFunctions(_services: FunctionServices) {
  return {};
}
