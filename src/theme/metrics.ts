import { Platform } from 'react-native';

export const space = { 4: 4, 8: 8, 12: 12, 16: 16, 20: 20, 24: 24 } as const;

export const cornerRadius = { control: 8, card: 12, sheet: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The height above the bottom inset that a one-line toast occupies, with its margins. */
export const TOAST_CLEARANCE = 76;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.2)';

/** Text in a bar of fixed height scales up to this factor. Content scales without a limit. */
export const BAR_FONT_SCALE_LIMIT = 1.3;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const typography = {
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  code: { fontSize: 13, lineHeight: 19, fontFamily: MONOSPACE_FONT },
} as const;
