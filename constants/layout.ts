export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { xs: 4, sm: 8, control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
/** On a tablet, content is centred at this width. */
export const MAX_CONTENT_WIDTH = 640;

/** `boxShadow` values. */
export const SHADOWS = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  paper: '0 2px 6px rgba(0, 0, 0, 0.22)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.25)',
} as const;
