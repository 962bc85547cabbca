import type { device as english } from '../en/device';

export const device: typeof english = {};
