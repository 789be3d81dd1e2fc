// Light and dark colours with the same keys. Text colours keep 4.5:1 on page, card, field and tint.
const shared = {
  filled: '#0066D6',
  onFilled: '#FFFFFF',
  amber: '#FF9F0A',
  red: '#D70015',
  onAmber: '#000000',
  switchOn: '#34C759',
  scrim: 'rgba(0, 0, 0, 0.5)',
  // Over the camera and in the image viewer, whatever the theme.
  black: '#000000',
  glass: 'rgba(0, 0, 0, 0.75)',
  glassEdge: 'rgba(255, 255, 255, 0.25)',
  onGlass: '#FFFFFF',
  aim: '#FFD60A',
};

export const PALETTES = {
  light: {
    ...shared,
    page: '#F9F9F9',
    card: '#FFFFFF',
    field: '#F2F2F7',
    text: '#000000',
    muted: '#666666',
    border: '#E0E0E0',
    outline: '#8E8E93',
    accent: '#0066D6',
    success: '#1E7B34',
    danger: '#D70015',
    warning: '#A85400',
    switchOff: '#8E8E93',
  },
  dark: {
    ...shared,
    page: '#000000',
    card: '#1C1C1E',
    field: '#2C2C2E',
    text: '#FFFFFF',
    muted: '#A1A1A6',
    border: '#38383A',
    outline: '#707075',
    accent: '#409CFF',
    success: '#30D158',
    danger: '#FF6961',
    warning: '#FF9F0A',
    switchOff: '#707075',
  },
};

// Hex alpha suffixes: badges and secondary buttons are a colour at 8% with a 19% border.
export const TINT = { fill: '14', border: '30' };

export const SWATCHES = {
  black: '#000000',
  white: '#FFFFFF',
  blue: '#007AFF',
  indigo: '#5856D6',
  purple: '#AF52DE',
  red: '#FF3B30',
  orange: '#FF9500',
  yellow: '#FFD60A',
  green: '#34C759',
  teal: '#00C7BE',
};
