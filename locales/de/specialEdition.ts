import type { specialEdition as english } from '../en/specialEdition';

export const specialEdition: typeof english = {};
