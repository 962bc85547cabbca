import type { FunctionServices } from '../services/FunctionServices';

export function createPdfFunctions(_services: FunctionServices) {
  return {};
}
