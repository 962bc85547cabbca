import type { FunctionServices } from '../services/FunctionServices';

export function createCircleFunctions(_services: FunctionServices) {
  return {};
}
