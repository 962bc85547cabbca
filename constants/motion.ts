export const SHEET_OPEN_MS = 280;
export const SHEET_CLOSE_MS = 240;
export const TOAST_MS = 2500;
export const PRESSED_SCALE = 0.98;
