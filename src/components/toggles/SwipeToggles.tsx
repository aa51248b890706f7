import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { darkPalette, usePalette } from '../../theme';
import type { AvailableToggles, ToggleName } from './availableToggles';
import { ToggleButton } from './ToggleButton';

const BUTTON_WIDTH = 72;
const TRAILING_WIDTH = 3 * BUTTON_WIDTH;
const LEADING_WIDTH = 96;
const READ_THRESHOLD = 64;
const ACTIVATION_DISTANCE = 14;
const VERTICAL_TOLERANCE = 10;
/** A release is projected this far along its velocity, so that a short flick opens the row. */
const PROJECTION_SEC = 0.08;
const SETTLE_ANIMATION = { duration: 180 };

interface SwipeTogglesProps {
  /** When it changes, the list has recycled this row for another thread. */
  threadId: string;
  toggles: AvailableToggles;
  isEnabled: boolean;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onToggle(name: ToggleName): void;
  /** `isSwipeIdle` is false from the start of a swipe until the row has closed. */
  children(isSwipeIdle: boolean): ReactNode;
}

/** A swipe to the right toggles read. A swipe to the left reveals the other three toggles. */
export function SwipeToggles({
  threadId,
  toggles,
  isEnabled,
  isOpen,
  onOpenChange,
  onToggle,
  children,
}: SwipeTogglesProps): ReactElement {
  const palette = usePalette();
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  // The buttons are mounted only from the start of a swipe until the row has closed.
  const [hasButtons, setHasButtons] = useRecyclingState(false, [threadId]);

  useLayoutEffect(() => offset.set(0), [offset, threadId]);

  useEffect(() => {
    if (hasButtons && !isOpen) {
      offset.set(
        withTiming(0, SETTLE_ANIMATION, isFinished => {
          if (isFinished) {
            scheduleOnRN(setHasButtons, false);
          }
        }),
      );
    }
  }, [hasButtons, isOpen, offset, setHasButtons]);

  const handleSwipeStart = (): void => {
    setHasButtons(true);
    onOpenChange(true);
  };
  const applyToggle = (name: ToggleName): void => {
    onOpenChange(false);
    onToggle(name);
  };

  const swipeGesture = Gesture.Pan()
    .withTestId(`swipe-${threadId}`)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(handleSwipeStart);
    })
    .onUpdate(({ translationX }) => {
      // A swipe that closes the row stops at offset 0.
      const maxOffset = startOffset.get() < 0 ? 0 : LEADING_WIDTH;
      offset.set(clamp(startOffset.get() + translationX, -TRAILING_WIDTH, maxOffset));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedOffset = startOffset.get() + translationX + velocityX * PROJECTION_SEC;
      const wasOpen = startOffset.get() < 0;
      const openThreshold = wasOpen ? BUTTON_WIDTH - TRAILING_WIDTH : -BUTTON_WIDTH;
      if (isCompleted && !wasOpen && translationX >= READ_THRESHOLD) {
        scheduleOnRN(applyToggle, toggles.read);
      } else if (isCompleted && projectedOffset < openThreshold) {
        offset.set(withTiming(-TRAILING_WIDTH, SETTLE_ANIMATION));
      } else {
        scheduleOnRN(onOpenChange, false);
      }
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {hasButtons && (
        <SwipeButtons offset={offset} toggles={toggles} isEnabled={isOpen} onToggle={applyToggle} />
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: palette.cardBackground }, rowStyle]}>
          {children(!hasButtons)}
          {isOpen && (
            <Pressable
              accessible={false}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

interface SwipeButtonsProps extends Pick<SwipeTogglesProps, 'toggles' | 'isEnabled' | 'onToggle'> {
  offset: SharedValue<number>;
}

/** Both themes use the dark palette's bright fills, on which the black labels have contrast. */
function SwipeButtons({ offset, toggles, isEnabled, onToggle }: SwipeButtonsProps): ReactElement {
  // The two sides overlap on a narrow screen, so the trailing one shows only on a left swipe.
  const trailingStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 0 : 1 }));
  return (
    <View aria-hidden={!isEnabled} style={[StyleSheet.absoluteFill, !isEnabled && styles.inert]}>
      <View aria-hidden style={[styles.side, styles.leading]}>
        <ToggleButton name={toggles.read} fillColor={darkPalette.blue} onPress={onToggle} />
      </View>
      <Animated.View style={[styles.side, styles.trailing, trailingStyle]}>
        <ToggleButton name={toggles.snooze} fillColor={darkPalette.orange} onPress={onToggle} />
        <ToggleButton
          name={toggles.mute}
          fillColor={darkPalette.labelSecondary}
          onPress={onToggle}
        />
        <ToggleButton name={toggles.archive} fillColor={darkPalette.green} onPress={onToggle} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  side: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  leading: { left: 0, width: LEADING_WIDTH },
  trailing: { right: 0, width: TRAILING_WIDTH },
});
