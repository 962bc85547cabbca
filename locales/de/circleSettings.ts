import type { circleSettings as english } from '../en/circleSettings';

export const circleSettings: typeof english = {};
