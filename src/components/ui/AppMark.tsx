import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { darkPalette } from '../../theme';

/** The app icon. It keeps its dark tile in both themes. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect
        x={0.5}
        y={0.5}
        width={99}
        height={99}
        rx={24}
        fill={darkPalette.cardBackground}
        stroke={darkPalette.separator}
      />
      <Rect x={20} y={24} width={60} height={12} rx={6} fill={darkPalette.green} />
      <Rect x={20} y={44} width={42} height={12} rx={6} fill={darkPalette.purple} />
      <Rect x={20} y={64} width={24} height={12} rx={6} fill={darkPalette.orange} />
    </Svg>
  );
}
