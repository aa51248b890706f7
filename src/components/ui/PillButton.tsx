import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { cornerRadius, getTint, space, usePalette, type ForegroundColor } from '../../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

type PillButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: PillButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const LABEL_COLORS: Record<PillButtonVariant, ForegroundColor> = {
  primary: 'labelOnFill',
  secondary: 'labelPrimary',
  destructive: 'red',
  plain: 'labelSecondary',
};

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const color = LABEL_COLORS[variant];
  const backgroundColor = {
    primary: palette.buttonPrimary,
    secondary: palette.separator,
    destructive: getTint(palette, 'red'),
    plain: undefined,
  }[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor }]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Label color={color} weight="semibold" isCentered style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    paddingHorizontal: space[16],
    paddingVertical: space[8],
    borderRadius: cornerRadius.pill,
  },
  label: { flexShrink: 1 },
});
