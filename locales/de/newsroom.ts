import type { newsroom as english } from '../en/newsroom';

export const newsroom: typeof english = {};
