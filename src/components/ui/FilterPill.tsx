import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import {
  BAR_FONT_SCALE_LIMIT,
  cornerRadius,
  getTint,
  MIN_TOUCH_SIZE,
  space,
  usePalette,
} from '../../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface FilterPillProps extends AccessibilityProps {
  label: string;
  isActive: boolean;
  hasMenu?: boolean;
  onPress(): void;
}

export function FilterPill({
  label,
  isActive,
  hasMenu,
  onPress,
  ...accessibilityProps
}: FilterPillProps): ReactElement {
  const isFontLarge = useIsFontLarge();
  const palette = usePalette();
  const color = isActive ? 'green' : 'labelSecondary';
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.pill,
          { backgroundColor: isActive ? getTint(palette, color) : palette.controlBackground },
        ]}
      >
        <Label
          variant="footnote"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </Label>
        {hasMenu && !isFontLarge && <Icon icon={ChevronDown} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: 240, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[4],
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: cornerRadius.pill,
  },
  label: { flexShrink: 1 },
});
