import type { plans as english } from '../en/plans';

export const plans: typeof english = {};
