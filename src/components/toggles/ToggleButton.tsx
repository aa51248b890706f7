import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';
import { getToggleAccessibilityLabel, TOGGLE_ICONS, type ToggleName } from './availableToggles';

interface ToggleButtonProps {
  name: ToggleName;
  fillColor?: string;
  onPress(name: ToggleName): void;
}

export function ToggleButton({ name, fillColor, onPress }: ToggleButtonProps): ReactElement {
  const { t } = useTranslation('toggles');
  const color = fillColor ? 'labelOnFill' : 'labelSecondary';
  return (
    <Touchable
      aria-label={getToggleAccessibilityLabel(name, t)}
      onPress={() => onPress(name)}
      style={[styles.button, { backgroundColor: fillColor }]}
    >
      <Icon icon={TOGGLE_ICONS[name]} color={color} size={22} />
      <Label
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {t(`labels.${name}`)}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: space[4] },
});
