export type AccentColor = 'green' | 'purple' | 'orange' | 'red' | 'blue' | 'labelSecondary';
export type ForegroundColor = AccentColor | 'labelPrimary' | 'labelOnFill' | 'labelOnAccent';

export interface Palette extends Record<ForegroundColor, string> {
  isDark: boolean;
  screenBackground: string;
  cardBackground: string;
  controlBackground: string;
  /** The selected segment and the toast. */
  raisedBackground: string;
  separator: string;
  backdrop: string;
  buttonPrimary: string;
  switchTrack: string;
  switchThumb: string;
}

export const darkPalette: Palette = {
  isDark: true,
  screenBackground: '#000000',
  cardBackground: '#141414',
  controlBackground: '#1C1C1E',
  raisedBackground: '#2C2C2E',
  separator: '#2C2C2E',
  backdrop: '#000000A6',
  labelPrimary: '#FFFFFF',
  labelSecondary: '#98989F',
  labelOnFill: '#000000',
  labelOnAccent: '#000000',
  buttonPrimary: '#30D158',
  switchTrack: '#48484A',
  switchThumb: '#FFFFFF',
  green: '#30D158',
  purple: '#BC8CFF',
  orange: '#FF9F0A',
  red: '#FF6B63',
  blue: '#58A6FF',
};

export const lightPalette: Palette = {
  isDark: false,
  screenBackground: '#F5F5F7',
  cardBackground: '#FFFFFF',
  controlBackground: '#E8E8ED',
  raisedBackground: '#FFFFFF',
  separator: '#E5E5EA',
  backdrop: '#00000059',
  labelPrimary: '#1C1C1E',
  labelSecondary: '#636366',
  labelOnFill: '#000000',
  labelOnAccent: '#FFFFFF',
  buttonPrimary: '#30D158',
  switchTrack: '#C7C7CC',
  switchThumb: '#FFFFFF',
  green: '#15732F',
  purple: '#7642D1',
  orange: '#945200',
  red: '#C21F2B',
  blue: '#0861C9',
};

/** `color` at 14% opacity in the dark palette and 10% in the light one. */
export function getTint(palette: Palette, color: AccentColor): string {
  return palette[color] + (palette.isDark ? '24' : '1A');
}
