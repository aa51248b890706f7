import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, getTint, space, usePalette, type AccentColor } from '../../theme';
import { Icon } from './Icon';
import { Label } from './Label';

export interface ChipProps {
  label: string;
  color?: AccentColor;
  icon?: LucideIcon;
}

export function Chip({ label, color = 'labelSecondary', icon }: ChipProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(palette, color) }]}>
      {icon && <Icon icon={icon} color={color} size={12} />}
      <Label variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[4],
    paddingHorizontal: space[8],
    paddingVertical: space[4],
    borderRadius: cornerRadius.pill,
  },
  label: { flexShrink: 1 },
});
