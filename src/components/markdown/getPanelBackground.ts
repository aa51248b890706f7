import type { Palette } from '../../theme';

/**
 * The background of code blocks and table headers. Tinted diff lines on the light
 * `controlBackground` would have a contrast below 4.5:1.
 */
export function getPanelBackground(palette: Palette): string {
  return palette.isDark ? palette.controlBackground : palette.screenBackground;
}
