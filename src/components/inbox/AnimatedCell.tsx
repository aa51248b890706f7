import { createContext, useContext, type ReactElement, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { ROW_ANIMATION_DURATION_MS } from '../../hooks/useRowAnimation';

const CELL_TRANSITION = LinearTransition.duration(ROW_ANIMATION_DURATION_MS);

/** Must be false during a scroll, or each recycled cell would slide across the list. */
export const IsCellAnimatedContext = createContext(false);

/**
 * A FlashList cell that slides to a new position. React Native's `LayoutAnimation` cannot do this,
 * because Reanimated replaces Fabric's animation delegate with one that ignores it.
 */
export function AnimatedCell(props: ViewProps & { ref?: Ref<View> }): ReactElement {
  const isAnimated = useContext(IsCellAnimatedContext);
  return <Animated.View {...props} layout={isAnimated ? CELL_TRANSITION : undefined} />;
}
