import type { participation as english } from '../en/participation';

export const participation: typeof english = {};
