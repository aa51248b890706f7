import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { cornerRadius, MIN_TOUCH_SIZE, usePalette } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 2;

interface ToggleSwitchProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A switch with the same look on both platforms and a full-size touch target. */
export function ToggleSwitch({
  label,
  isOn,
  isDisabled,
  onChange,
}: ToggleSwitchProps): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? palette.buttonPrimary : palette.switchTrack },
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: palette.switchThumb }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, marginVertical: -4, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET,
    borderRadius: cornerRadius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: cornerRadius.pill },
});
