export const circleSettings = {};
