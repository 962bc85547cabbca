import type { archive as english } from '../en/archive';

export const archive: typeof english = {};
