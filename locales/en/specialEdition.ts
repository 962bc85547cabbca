export const specialEdition = {};
