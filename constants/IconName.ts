import type ICON_PATHS from './generated/iconPaths.json';

/** To use a new Material Design icon, write its name in the code and run `npm run icons`. */
export type IconName = keyof typeof ICON_PATHS;
