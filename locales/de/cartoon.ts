import type { cartoon as english } from '../en/cartoon';

export const cartoon: typeof english = {};
