export const GAP = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const CORNER = {
  badge: 4,
  control: 8,
  tile: 12,
  card: 16,
  panel: 24,
  round: 999,
} as const;

export const LIFT = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 6px rgba(0, 0, 0, 0.07), 0 0 2px rgba(0, 0, 0, 0.16)',
} as const;

export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** The widest that forms, sheets and running text get on a tablet. */
export const READING_WIDTH = 640;
export const READING_COLUMN = {
  width: '100%',
  maxWidth: READING_WIDTH,
  alignSelf: 'center',
} as const;
