import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, getTint, space, usePalette } from '../../theme';
import { Icon, type IconAppearance } from './Icon';
import { Label } from './Label';

interface StatusPanelProps extends IconAppearance {
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty or error state, centered in the available space. */
export function StatusPanel({
  icon,
  color,
  title,
  message,
  children,
}: StatusPanelProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.panel}>
      <View style={[styles.disc, { backgroundColor: getTint(palette, color) }]}>
        <Icon icon={icon} color={color} size={36} />
      </View>
      <Label role="heading" variant="title" isCentered>
        {title}
      </Label>
      <Label color="labelSecondary" isCentered>
        {message}
      </Label>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[8],
    padding: space[24],
  },
  disc: {
    width: 80,
    height: 80,
    marginBottom: space[12],
    borderRadius: cornerRadius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: { minWidth: 160, maxWidth: '100%', gap: space[4], marginTop: space[12] },
});
