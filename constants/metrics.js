// Spacing, radii, shadows and the smallest touch target, in dp.
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 };

export const RADIUS = { badge: 6, thumbnail: 8, control: 12, row: 14, card: 16, pill: 22 };

export const SHADOW = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  row: '0 1px 3px rgba(0, 0, 0, 0.1)',
  toast: '0 4px 8px rgba(0, 0, 0, 0.2)',
};

export const TARGET = 44;
export const TAB_BAR_HEIGHT = 56;
export const MAX_PAGE_WIDTH = 640;
