export const newsroom = {};
