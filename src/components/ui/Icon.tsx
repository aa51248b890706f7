import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette, type AccentColor, type ForegroundColor } from '../../theme';

export interface IconAppearance {
  icon: LucideIcon;
  color: AccentColor;
}

interface IconProps {
  icon: LucideIcon;
  color?: ForegroundColor;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'labelSecondary',
  size = 18,
}: IconProps): ReactElement {
  const palette = usePalette();
  return <Glyph color={palette[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
