export const SPACING = { xs: 4, sm: 8, md: 12, card: 16, page: 20 } as const;

export const RADII = { chip: 12, field: 16, card: 24, full: 999 } as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(74, 44, 26, 0.08)',
  floating: '0 4px 16px rgba(40, 22, 10, 0.16)',
} as const;

export const MIN_TARGET_SIZE = 44;
export const ICON_SIZE = 20;
export const TRANSITION_MS = 180;
/** The longest gap between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 600;
