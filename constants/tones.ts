import type { ColorName } from './colors';

export const TONES = {
  neutral: { text: 'primary', fill: 'tint' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
