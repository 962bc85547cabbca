import type { reader as english } from '../en/reader';

export const reader: typeof english = {};
